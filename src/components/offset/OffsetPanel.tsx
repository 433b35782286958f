import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageActions } from '@/components/averaging/AverageActions';
import { AverageProgress } from '@/components/averaging/AverageProgress';
import { RejectionNotice } from '@/components/averaging/RejectionNotice';
import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Panel } from '@/components/shared/Panel';
import { Row } from '@/components/shared/Row';
import { needsBaselineSide } from '@/domain/offset/offset';
import { BASELINE_SIDES } from '@/domain/offset/types';
import { useIsAveraging } from '@/hooks/averaging/useAverage';
import { useFitOffset, useOffset } from '@/hooks/offset/useOffset';
import { useIsPositionAccepted } from '@/hooks/position/usePosition';
import { useToolRunner } from '@/hooks/recording/useToolRunner';
import { useServices } from '@/hooks/useServices';
import type { RecordingSession } from '@/services/recording/recordingSession';

import { OffsetGuidance } from './OffsetGuidance';
import { OffsetTools } from './OffsetTools';
import { ShotList } from './ShotList';
import { SolutionFigures } from './SolutionFigures';
import { TypedShotDialog } from './TypedShotDialog';

interface OffsetPanelProps {
  session: RecordingSession;
  title: string;
}

/** The recording panel in Offset mode. Closing it returns to recording at the pole. */
export function OffsetPanel({ session, title }: OffsetPanelProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const runOperation = useToolRunner();
  const { offset, result } = useOffset();
  const isAveraging = useIsAveraging();
  const isPositionAccepted = useIsPositionAccepted();
  const [isTyping, setIsTyping] = useState(false);
  const { precisionThresholdM } = session.project;
  useFitOffset();

  if (isAveraging) {
    return (
      <Panel
        title={t('offset.averageStation')}
        subtitle={t('offset.averageHint')}
        onClose={services.averaging.clearAverage}
        footer={<AverageActions onAccept={services.offset.acceptStationAverage} />}
      >
        <AverageProgress precisionThresholdM={precisionThresholdM} />
      </Panel>
    );
  }
  return (
    <Panel
      title={t('offset.title')}
      subtitle={title}
      onClose={() => runOperation(services.recording.setInputMode('gnss'))}
      footer={
        <Row>
          <Button
            variant="outline"
            icon="keyboard-outline"
            label={t('offset.type')}
            isDisabled={!isPositionAccepted}
            onPress={() => setIsTyping(true)}
          />
          <Button
            variant="accent"
            icon="check"
            isWide
            label={t('recording.average.accept')}
            isDisabled={!result?.solution}
            onPress={() => runOperation(services.offset.acceptOffset())}
          />
        </Row>
      }
    >
      {!result && <RejectionNotice precisionThresholdM={precisionThresholdM} />}
      {result?.solution ? <SolutionFigures solution={result.solution} /> : <OffsetGuidance />}
      {needsBaselineSide(offset) && (
        <FieldFrame label={t('offset.side.label')}>
          <ChoiceChips
            choices={BASELINE_SIDES.map((value) => ({ value, label: t(`offset.side.${value}`) }))}
            selectedValue={offset.side}
            onSelect={services.offset.selectSide}
          />
        </FieldFrame>
      )}
      <OffsetTools onAverage={() => services.averaging.startAverage(session.project)} />
      {offset.observations.length > 0 && <ShotList observations={offset.observations} />}
      {isTyping && <TypedShotDialog onClose={() => setIsTyping(false)} />}
    </Panel>
  );
}
