import { useTranslation } from 'react-i18next';

import { convertToGeometry, type Shape } from '@/domain/features/shape';
import { findSelfIntersection } from '@/domain/geometry/selfIntersection';
import { useDiscardQuestion } from '@/hooks/useDiscardConfirmation';
import { useNotifications } from '@/hooks/useNotifications';

interface ToolConfirmations {
  confirmDraftDiscard: (vertexCount: number) => Promise<boolean>;
  confirmChangesDiscard: () => Promise<boolean>;
  /** Resolves to true without a question when the outline does not cross itself. */
  confirmSelfIntersection: (shape: Shape) => Promise<boolean>;
}

export function useToolConfirmations(): ToolConfirmations {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const askToDiscard = useDiscardQuestion();
  const cancelLabel = t('recording.discard.keep');
  return {
    confirmDraftDiscard: (vertexCount) =>
      askToDiscard({
        cancelLabel,
        title: t('recording.discard.title'),
        message: t('recording.discard.message', { count: vertexCount }),
      }),
    confirmChangesDiscard: () =>
      askToDiscard({ cancelLabel, message: t('recording.discard.changesMessage') }),
    confirmSelfIntersection: async (shape) =>
      !findSelfIntersection(convertToGeometry(shape)) ||
      requestConfirmation({
        title: t('recording.selfIntersection.title'),
        message: t('recording.selfIntersection.message'),
        confirmLabel: t('recording.selfIntersection.keep'),
        cancelLabel: t('recording.selfIntersection.correct'),
      }),
  };
}
