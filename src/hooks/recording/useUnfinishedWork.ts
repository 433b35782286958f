import { useIsFocused } from '@react-navigation/native';

import type { UnfinishedWork } from '@/domain/recording/types';
import { useEditingActions } from '@/hooks/editing/useEditing';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { discardUnfinishedWork, listUnfinishedWork } from '@/services/drafts/unfinishedWork';

import { useOpenDraftForm } from './useOpenDraftForm';
import { useRecordingActions } from './useRecordingActions';
import { useToolConfirmations } from './useToolConfirmations';

export function useUnfinishedWork(projectId: string): UnfinishedWork[] {
  // Each return to the map starts without data, so that a form just saved is never offered.
  const isFocused = useIsFocused();
  const query = useServiceQuery({
    queryKey: ['unfinishedWork', projectId, isFocused],
    isEnabled: isFocused,
    topics: ['drafts', 'layers'],
    loadData: (services) => listUnfinishedWork(services, projectId),
  });
  return query.data ?? [];
}

export function useUnfinishedWorkActions(work: UnfinishedWork): {
  resumeWork: () => void;
  discardWork: () => void;
} {
  const { resumeDraft } = useRecordingActions();
  const { startEdit } = useEditingActions();
  const openDraftForm = useOpenDraftForm();
  const { confirmChangesDiscard, confirmDraftDiscard } = useToolConfirmations();
  const discardMutation = useServiceMutation(discardUnfinishedWork);
  const { featureId, stage, vertexCount } = work;

  function resumeWork(): void {
    if (stage === 'edit') {
      startEdit(featureId);
    } else if (stage === 'record' || stage === 'continue') {
      resumeDraft(featureId);
    } else {
      openDraftForm({ featureId });
    }
  }

  async function discardWork(): Promise<void> {
    const isNewFeature = stage === 'record' || stage === 'form';
    if (await (isNewFeature ? confirmDraftDiscard(vertexCount) : confirmChangesDiscard())) {
      discardMutation.run(work);
    }
  }

  return { resumeWork, discardWork: () => void discardWork() };
}
