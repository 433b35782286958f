import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import { ToolRow } from '@/components/shared/ToolRow';
import { countShapeVertices, MIN_VERTEX_COUNTS } from '@/domain/features/shape';
import type { Coordinate } from '@/domain/geometry/types';
import { countAddedVertices, type Draft } from '@/domain/recording/draft';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useNotifications } from '@/hooks/useNotifications';

import { ExtendDialog } from './ExtendDialog';

interface DraftToolsProps {
  draft: Draft;
  liveEnd: Coordinate | null;
  /** The tool buttons of the input mode. */
  children: ReactNode;
}

export function DraftTools({ draft, liveEnd, children }: DraftToolsProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const { showToast } = useNotifications();
  const [isExtending, setIsExtending] = useState(false);

  function handleExtend(): void {
    if (countShapeVertices(draft.shape) < MIN_VERTEX_COUNTS.line) {
      showToast(t('recording.errors.extendNeedsSegment'), 'info');
    } else {
      setIsExtending(true);
    }
  }

  return (
    <ToolRow>
      <ToolButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={countAddedVertices(draft) === 0}
        onPress={actions.undoVertex}
      />
      <ToolButton
        icon="magnet"
        label={t('recording.actions.snapEnd')}
        onPress={() => actions.snapEnd(liveEnd)}
      />
      <ToolButton
        icon="ray-start-arrow"
        label={t('recording.actions.extend')}
        onPress={handleExtend}
      />
      {children}
      {isExtending && (
        <ExtendDialog onExtend={actions.extendDraft} onClose={() => setIsExtending(false)} />
      )}
    </ToolRow>
  );
}
