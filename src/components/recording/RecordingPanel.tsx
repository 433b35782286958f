import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveClass } from '@/components/accuracyClass/LiveClass';
import { AverageActions } from '@/components/averaging/AverageActions';
import { AverageProgress } from '@/components/averaging/AverageProgress';
import { OffsetPanel } from '@/components/offset/OffsetPanel';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Panel } from '@/components/shared/Panel';
import { countAddedVertices, countMissingVertices } from '@/domain/recording/draft';
import { useIsAveraging } from '@/hooks/averaging/useAverage';
import { useInitialFollowMode } from '@/hooks/recording/useAiming';
import { useCloseRecording } from '@/hooks/recording/useCloseRecording';
import { useRecordingState } from '@/hooks/recording/useRecording';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useBackButton } from '@/hooks/useBackButton';

import { DigitizeContent } from './DigitizeContent';
import { DraftActions } from './DraftActions';
import { GnssContent } from './GnssContent';
import { RecordingOptionsSheet } from './RecordingOptionsSheet';
import { WriteFailureNotice } from './WriteFailureNotice';

export function RecordingPanel(): ReactElement | null {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const { session, failedWrite } = useRecordingState();
  const isAveraging = useIsAveraging();
  const closeRecording = useCloseRecording();
  useInitialFollowMode(session?.value.inputMode !== 'digitize');
  useBackButton(closeRecording, useIsFocused());
  const [isShowingOptions, setIsShowingOptions] = useState(false);
  if (!session) {
    return null;
  }
  const { project, layer, sourceFeatureId, value } = session;
  const { geometryType } = value.draft.shape;
  const isDigitizing = value.inputMode === 'digitize';
  const Content = isDigitizing ? DigitizeContent : GnssContent;
  const headerProps = {
    title: t(`recording.title.${sourceFeatureId === null ? geometryType : 'continue'}`, {
      layerName: layer.name,
    }),
    onClose: closeRecording,
  };
  const liveClass = layer.accuracyClassSettings && !isDigitizing && (
    <LiveClass settings={layer.accuracyClassSettings} crsCode={project.crsCode} />
  );

  function getHint(): string | undefined {
    const missingCount = countMissingVertices(value.draft);
    const isBeforeFirstTap = isDigitizing && countAddedVertices(value.draft) === 0;
    if (missingCount > 0 && !isBeforeFirstTap) {
      return t('recording.missingVertices', { count: missingCount });
    }
    return isDigitizing ? t('recording.digitize.hint') : undefined;
  }

  if (failedWrite) {
    return (
      <Panel
        {...headerProps}
        footer={<WriteFailureNotice error={failedWrite.error} onRetry={actions.retryWrite} />}
      />
    );
  }
  if (value.inputMode === 'offset') {
    return <OffsetPanel session={session} title={headerProps.title} />;
  }
  if (isAveraging || (geometryType === 'point' && !isDigitizing)) {
    return (
      <Panel
        {...headerProps}
        headerActions={
          geometryType === 'point' && (
            <Button
              variant="text"
              label={t('offset.title')}
              onPress={() => actions.setInputMode('offset')}
            />
          )
        }
        footer={<AverageActions onAccept={actions.acceptAverage} />}
      >
        <AverageProgress precisionThresholdM={project.precisionThresholdM} />
        {liveClass}
      </Panel>
    );
  }
  return (
    <Panel
      {...headerProps}
      subtitle={getHint()}
      headerActions={
        geometryType !== 'point' && (
          <IconButton
            icon="dots-vertical"
            label={t('recording.actions.options')}
            onPress={() => setIsShowingOptions(true)}
          />
        )
      }
      footer={<DraftActions session={session} />}
    >
      {liveClass}
      <Content session={session} />
      {isShowingOptions && (
        <RecordingOptionsSheet session={session} onClose={() => setIsShowingOptions(false)} />
      )}
    </Panel>
  );
}
