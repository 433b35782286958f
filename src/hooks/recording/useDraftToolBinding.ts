import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useMap } from '@/hooks/map/useMap';
import { useServices } from '@/hooks/useServices';
import { bindToolsToMap } from '@/services/drafts/bindToolsToMap';

import { useOpenDraftForm } from './useOpenDraftForm';

/** Ties recording and editing to the Map screen, and opens the form of each finished draft. */
export function useDraftToolBinding(projectId: string): void {
  const services = useServices();
  const map = useMap();
  const openDraftForm = useOpenDraftForm();
  const { recording } = services;
  useEffect(() => bindToolsToMap(services, map, projectId), [services, map, projectId]);
  useEffect(
    () => recording.subscribeToFinishedDrafts((featureId) => openDraftForm({ featureId })),
    [recording, openDraftForm],
  );
  useFocusEffect(
    useCallback(() => recording.optionStore.setState({ isFormOpen: false }), [recording]),
  );
}
