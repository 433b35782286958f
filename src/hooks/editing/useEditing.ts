import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EditAction, GeometryEdit } from '@/domain/editing/geometryEdit';
import type { FeatureId } from '@/domain/features/types';
import { useToolRunner } from '@/hooks/recording/useToolRunner';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import type { SessionState } from '@/services/drafts/sessionController';

interface EditingActions {
  startEdit: (featureId: FeatureId) => void;
  applyAction: (action: EditAction) => void;
  acceptRemeasurement: () => void;
  retryWrite: () => void;
  saveEdit: () => void;
  discardEdit: () => void;
}

export function useEditingState(): SessionState<GeometryEdit> {
  return useStore(useServices().editing.store);
}

/** Each action reports its own refusal. */
export function useEditingActions(): EditingActions {
  const { t } = useTranslation();
  const { editing } = useServices();
  const { showToast } = useNotifications();
  const runOperation = useToolRunner();
  return useMemo<EditingActions>(
    () => ({
      startEdit: (featureId) => runOperation(editing.startEdit(featureId)),
      applyAction: (action) => runOperation(editing.applyAction(action)),
      acceptRemeasurement: () => runOperation(editing.acceptRemeasurement()),
      retryWrite: () => runOperation(editing.retryWrite()),
      saveEdit: () => runOperation(editing.saveEdit().then(() => showToast(t('editing.saved')))),
      discardEdit: () => runOperation(editing.discardEdit()),
    }),
    [editing, runOperation, showToast, t],
  );
}
