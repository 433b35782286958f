import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { CasterLogin, NtripAccount, RankedMountpoint } from '@/domain/devices/ntrip';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import { usePositionState } from '@/hooks/position/usePosition';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import type { CorrectionState } from '@/services/ntrip/correctionRelay';
import { listMountpoints } from '@/services/ntrip/listMountpoints';

export function useCorrectionState<Selection>(
  selector: (state: CorrectionState) => Selection,
): Selection {
  return useStore(useServices().ntrip.store, selector);
}

/** Returns the distance to the base that the correction stream names, or `null`. */
export function useBaseDistanceKm(): number | null {
  const baseCoordinate = useCorrectionState((state) => state.baseCoordinate);
  const sample = usePositionState((state) => state.sample);
  if (!baseCoordinate || !sample) {
    return null;
  }
  return (
    solveGeodesicInverse([sample.longitudeDeg, sample.latitudeDeg], baseCoordinate).distanceM / 1000
  );
}

export function useNtripPasswordQuery(): UseQueryResult<string> {
  return useServiceQuery({
    queryKey: ['ntripPassword'],
    topics: [],
    loadData: ({ ntrip }) => ntrip.readPassword(),
  });
}

export function useSaveNtripAccount(): ServiceMutation<NtripAccount & { password: string }> {
  return useServiceMutation(({ ntrip }, { password, ...account }) =>
    ntrip.saveAccount(account, password),
  );
}

export function useDeleteNtripAccount(): ServiceMutation<void> {
  return useServiceMutation(({ ntrip }) => ntrip.deleteAccount());
}

export function useListMountpoints(): ServiceMutation<CasterLogin, RankedMountpoint[]> {
  return useServiceMutation(listMountpoints, { showsErrorToast: false });
}
