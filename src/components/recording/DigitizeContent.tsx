import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Row } from '@/components/shared/Row';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';
import { getLastVertex } from '@/domain/recording/draft';
import { useCrosshairVertex, usePlaceOnPress } from '@/hooks/recording/useAiming';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import type { RecordingSession } from '@/services/recording/recordingSession';
import { sizes, spacing } from '@/theme/metrics';

import { AimingTools } from './AimingTools';
import { DistanceFigure } from './DistanceFigure';
import { DraftTools } from './DraftTools';
import { ShapeFigures } from './ShapeFigures';

interface DigitizeContentProps {
  session: RecordingSession;
}

export function DigitizeContent({ session }: DigitizeContentProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const { id: projectId, crsCode } = session.project;
  const liveEnd = useCrosshairVertex(projectId)?.coordinate ?? null;
  usePlaceOnPress(projectId, actions.appendVertex);
  const { draft, inputMode } = session.value;
  const canChooseType = !session.stored && session.sourceFeatureId === null;
  const aimingTools = <AimingTools crsCode={crsCode} onTypeVertex={actions.appendVertex} />;

  return (
    <>
      <View style={styles.summary}>
        {canChooseType ? (
          <ChoiceChips
            choices={GEOMETRY_TYPES.map((value) => ({
              value,
              label: t(`recording.geometryType.${value}`),
            }))}
            selectedValue={draft.shape.geometryType}
            onSelect={(geometryType) => actions.startDraft({ projectId, geometryType, inputMode })}
          />
        ) : (
          <ShapeFigures shape={draft.shape} crsCode={crsCode}>
            <DistanceFigure
              label={t('recording.figures.fromLast')}
              vertex={getLastVertex(draft)}
              liveEnd={liveEnd}
              crsCode={crsCode}
            />
          </ShapeFigures>
        )}
      </View>
      {draft.shape.geometryType === 'point' ? (
        <Row>{aimingTools}</Row>
      ) : (
        <DraftTools draft={draft} liveEnd={liveEnd}>
          {aimingTools}
        </DraftTools>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The figures are as tall as the chips that they replace, so the map stays still after a tap.
  summary: { minHeight: sizes.target, gap: spacing.md },
});
