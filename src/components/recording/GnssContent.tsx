import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionNotice } from '@/components/averaging/RejectionNotice';
import { ToolButton } from '@/components/shared/ToolButton';
import { getLastVertex } from '@/domain/recording/draft';
import { useFreshPosition } from '@/hooks/position/usePosition';
import { useRecordingOptions } from '@/hooks/recording/useRecording';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import type { RecordingSession } from '@/services/recording/recordingSession';

import { AutomaticVerticesStatus } from './AutomaticVerticesStatus';
import { DistanceFigure } from './DistanceFigure';
import { DraftTools } from './DraftTools';
import { ShapeFigures } from './ShapeFigures';

interface GnssContentProps {
  session: RecordingSession;
}

export function GnssContent({ session }: GnssContentProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const liveEnd = useFreshPosition()?.coordinate ?? null;
  const [{ averagesVertices }, updateOptions] = useRecordingOptions();
  const { crsCode, precisionThresholdM } = session.project;
  const { draft } = session.value;
  return (
    <>
      <RejectionNotice precisionThresholdM={precisionThresholdM} />
      <AutomaticVerticesStatus />
      <ShapeFigures shape={draft.shape} crsCode={crsCode}>
        <DistanceFigure
          label={t('recording.figures.fromLast')}
          vertex={getLastVertex(draft)}
          liveEnd={liveEnd}
          crsCode={crsCode}
        />
      </ShapeFigures>
      <DraftTools draft={draft} liveEnd={liveEnd}>
        <ToolButton
          icon="sigma"
          label={t('recording.actions.average')}
          isSelected={averagesVertices}
          onPress={() => updateOptions({ averagesVertices: !averagesVertices })}
        />
        <ToolButton
          icon="target"
          label={t('offset.title')}
          onPress={() => actions.setInputMode('offset')}
        />
      </DraftTools>
    </>
  );
}
