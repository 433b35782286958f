import { countShapeVertices } from '@/domain/features/shape';
import { useServices } from '@/hooks/useServices';

import { useRecordingActions } from './useRecordingActions';
import { useToolConfirmations } from './useToolConfirmations';

/** Returns the action of the close button: cancel the average of a vertex, or discard the draft. */
export function useCloseRecording(): () => void {
  const { averaging, recording } = useServices();
  const { discardDraft } = useRecordingActions();
  const { confirmChangesDiscard, confirmDraftDiscard } = useToolConfirmations();

  async function closeRecording(): Promise<void> {
    const { session, failedWrite } = recording.store.getState();
    if (!session) {
      return;
    }
    const { shape } = (failedWrite ?? session).value.draft;
    if (shape.geometryType !== 'point' && averaging.store.getState().average) {
      averaging.clearAverage();
      return;
    }
    const confirmDiscard = (): Promise<boolean> =>
      session.sourceFeatureId === null
        ? confirmDraftDiscard(countShapeVertices(shape))
        : confirmChangesDiscard();
    const isEmpty = !session.stored && !failedWrite;
    if (isEmpty || (await confirmDiscard())) {
      discardDraft();
    }
  }

  return () => void closeRecording();
}
