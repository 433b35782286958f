import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageActions } from '@/components/averaging/AverageActions';
import { AverageProgress } from '@/components/averaging/AverageProgress';
import { WriteFailureNotice } from '@/components/recording/WriteFailureNotice';
import { Panel } from '@/components/shared/Panel';
import type { Vertex } from '@/domain/features/types';
import { useIsAveraging } from '@/hooks/averaging/useAverage';
import { useEditingActions, useEditingState } from '@/hooks/editing/useEditing';
import { useInitialFollowMode } from '@/hooks/recording/useAiming';
import { useDraftToolState, useDraftToolStore } from '@/hooks/recording/useDraftToolStore';
import { useToolConfirmations } from '@/hooks/recording/useToolConfirmations';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';

import { MoveVertexPanel } from './MoveVertexPanel';
import { SelectVertexPanel } from './SelectVertexPanel';

export function EditingPanel(): ReactElement | null {
  const { t } = useTranslation();
  const { averaging } = useServices();
  const { session, failedWrite } = useEditingState();
  const actions = useEditingActions();
  const { confirmChangesDiscard } = useToolConfirmations();
  const toolStore = useDraftToolStore();
  const isMoving = useDraftToolState((state) => state.isMovingVertex);
  const isRemeasuring = useIsAveraging();

  function handleClose(): void {
    if (isRemeasuring) {
      averaging.clearAverage();
    } else if (isMoving) {
      toolStore.setState({ isMovingVertex: false });
    } else if (session?.stored || failedWrite) {
      void confirmChangesDiscard().then((isConfirmed) => isConfirmed && actions.discardEdit());
    } else {
      actions.discardEdit();
    }
  }

  function handleMove(target: Vertex): void {
    actions.applyAction({ type: 'move', target });
    toolStore.setState({ isMovingVertex: false });
  }

  useInitialFollowMode(false);
  useBackButton(handleClose, useIsFocused());
  useEffect(() => () => toolStore.setState({ isMovingVertex: false }), [toolStore]);

  if (!session) {
    return null;
  }
  if (failedWrite) {
    return (
      <Panel
        title={t('editing.title')}
        onClose={handleClose}
        footer={<WriteFailureNotice error={failedWrite.error} onRetry={actions.retryWrite} />}
      />
    );
  }
  if (isRemeasuring) {
    return (
      <Panel
        title={t('editing.remeasure.title', { number: session.value.selectedIndex + 1 })}
        onClose={handleClose}
        footer={<AverageActions onAccept={actions.acceptRemeasurement} />}
      >
        <AverageProgress precisionThresholdM={session.project.precisionThresholdM} />
      </Panel>
    );
  }
  return isMoving ? (
    <MoveVertexPanel session={session} onMove={handleMove} onClose={handleClose} />
  ) : (
    <SelectVertexPanel session={session} onCancel={handleClose} />
  );
}
