import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { StakeTarget, TargetDefinition } from '@/domain/stakeOut/types';
import { findNumberedName } from '@/domain/text/findNumberedName';
import type { CsvColumnMapping } from '@/formats/csv/types';
import { useLocaleCsvDialect } from '@/hooks/export/useExport';
import type { DeliverableFile } from '@/hooks/export/useFileDelivery';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { CsvFile } from '@/services/import/pickCsvFile';
import { exportResiduals } from '@/services/stakeOut/exportResiduals';
import { type ParsedTargets, parseTargets, pickTargetFile } from '@/services/stakeOut/targetFile';
import { updateProject } from '@/storage/projects/projectRepository';
import {
  deleteStakeTargets,
  insertStakeTarget,
  insertStakeTargets,
  listStakeTargets,
} from '@/storage/stakeOut/stakeTargetRepository';

export function useStakeTargetsQuery(projectId: string): UseQueryResult<StakeTarget[]> {
  return useServiceQuery({
    queryKey: ['stakeTargets', projectId],
    topics: ['stakeTargets'],
    loadData: ({ database }) => database.read((session) => listStakeTargets(session, projectId)),
  });
}

export function useAddTarget(projectId: string): ServiceMutation<TargetDefinition, StakeTarget> {
  return useServiceMutation(({ database }, definition: TargetDefinition) =>
    database.write((transaction) => insertStakeTarget(transaction, projectId, definition)),
  );
}

export function useImportTargets(projectId: string): ServiceMutation<TargetDefinition[]> {
  return useServiceMutation(({ database }, definitions: TargetDefinition[]) =>
    database.write((transaction) => insertStakeTargets(transaction, projectId, definitions)),
  );
}

/** Deletes one target or, given `null`, every target of the project. */
export function useDeleteTargets(projectId: string): ServiceMutation<string | null> {
  return useServiceMutation(({ database }, targetId: string | null) =>
    database.write((transaction) => deleteStakeTargets(transaction, projectId, targetId)),
  );
}

export function useSetTolerance(projectId: string): ServiceMutation<number> {
  return useServiceMutation(({ database }, stakeToleranceM: number) =>
    database.write((transaction) => updateProject(transaction, projectId, { stakeToleranceM })),
  );
}

export function usePickTargetFile(): ServiceMutation<void, CsvFile | null> {
  return useServiceMutation(pickTargetFile);
}

export function useExportResiduals(projectId: string): ServiceMutation<void, DeliverableFile> {
  const dialect = useLocaleCsvDialect();
  return useServiceMutation((services) => exportResiduals(services, projectId, dialect));
}

export function useParsedTargets(
  file: CsvFile,
  mapping: CsvColumnMapping,
  crsCode: string,
  chosenCrsCode: string | null,
): ParsedTargets {
  return useMemo(
    () => parseTargets(file, mapping, crsCode, chosenCrsCode),
    [file, mapping, crsCode, chosenCrsCode],
  );
}

/** Returns a numbered name that no target has. */
export function useNewTargetName(projectId: string): string {
  const { t } = useTranslation();
  const targets = useStakeTargetsQuery(projectId).data ?? [];
  return findNumberedName(targets, (number) => t('stakeOut.names.target', { number }));
}
