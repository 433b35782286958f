import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { countMissingVertices } from '@/domain/recording/draft';
import { useIsPositionAccepted } from '@/hooks/position/usePosition';
import { usePlaceAtCrosshair } from '@/hooks/recording/useAiming';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useToolConfirmations } from '@/hooks/recording/useToolConfirmations';
import type { RecordingSession } from '@/services/recording/recordingSession';

interface DraftActionsProps {
  session: RecordingSession;
}

export function DraftActions({ session }: DraftActionsProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const placeAtCrosshair = usePlaceAtCrosshair(session.project.id, actions.appendVertex);
  const isPositionAccepted = useIsPositionAccepted();
  const { confirmSelfIntersection } = useToolConfirmations();
  const { draft, inputMode } = session.value;
  const isPoint = draft.shape.geometryType === 'point';

  async function handleFinish(): Promise<void> {
    if (await confirmSelfIntersection(draft.shape)) {
      actions.finishDraft();
    }
  }

  return (
    <Row isSingleLine>
      {!isPoint && (
        <Button
          variant="outline"
          icon="check"
          label={t(session.sourceFeatureId === null ? 'recording.actions.finish' : 'common.save')}
          isDisabled={countMissingVertices(draft) > 0}
          onPress={() => void handleFinish()}
        />
      )}
      <Button
        variant="accent"
        icon="plus"
        isWide
        label={t(isPoint ? 'recording.actions.addPoint' : 'recording.actions.addVertex')}
        isDisabled={inputMode === 'gnss' && !isPositionAccepted}
        onPress={inputMode === 'gnss' ? actions.measureVertex : placeAtCrosshair}
      />
    </Row>
  );
}
