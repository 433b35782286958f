import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LastVertexDepthDialog } from '@/components/detector/LastVertexDepthDialog';
import type { IconName } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { getLastVertex } from '@/domain/recording/draft';
import { useReadingFormatters } from '@/hooks/detector/useDetector';
import { useOpenDraftForm } from '@/hooks/recording/useOpenDraftForm';
import { useRecordingOptions } from '@/hooks/recording/useRecording';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import type { RecordingSession } from '@/services/recording/recordingSession';

import { AutomaticVerticesDialog } from './AutomaticVerticesDialog';

interface RecordingOptionsSheetProps {
  session: RecordingSession;
  onClose: () => void;
}

const OPTION_ICONS = {
  recordPoint: 'map-marker-plus-outline',
  form: 'form-select',
  digitize: 'draw',
  gnss: 'crosshairs-gps',
  pause: 'pause',
} satisfies Record<string, IconName>;

export function RecordingOptionsSheet({
  session,
  onClose,
}: RecordingOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordingActions();
  const openDraftForm = useOpenDraftForm();
  const [, updateOptions] = useRecordingOptions();
  const [isChoosingInterval, setIsChoosingInterval] = useState(false);
  const [isTypingDepth, setIsTypingDepth] = useState(false);
  const { formatDepth } = useReadingFormatters();
  const { project, stored, sourceFeatureId, value } = session;
  const lastVertex = getLastVertex(value.draft);
  const otherInputMode = value.inputMode === 'gnss' ? 'digitize' : 'gnss';

  /** An option without `onPress` needs a stored draft, and says so. */
  function renderOption(
    name: keyof typeof OPTION_ICONS,
    onPress: (() => void) | null,
  ): ReactElement {
    return (
      <ListRow
        icon={OPTION_ICONS[name]}
        title={t(`recording.options.${name}`)}
        subtitle={t(onPress ? `recording.options.${name}Hint` : 'recording.options.needsVertex')}
        isDisabled={!onPress}
        onPress={() => {
          onClose();
          onPress?.();
        }}
      />
    );
  }

  function handleRecordPoint(): void {
    actions.startDraft({
      projectId: project.id,
      geometryType: 'point',
      inputMode: value.inputMode,
    });
  }

  if (isTypingDepth && lastVertex) {
    return <LastVertexDepthDialog reading={lastVertex.reading} onClose={onClose} />;
  }
  if (isChoosingInterval) {
    return (
      <AutomaticVerticesDialog
        onStart={(automaticInterval) => updateOptions({ automaticInterval })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('recording.options.title')} onClose={onClose}>
      <ListCard>
        {value.inputMode === 'gnss' && (
          <ListRow
            icon="walk"
            title={t('recording.options.automatic')}
            subtitle={t('recording.options.automaticHint')}
            onPress={() => setIsChoosingInterval(true)}
          />
        )}
        <ListRow
          icon="arrow-collapse-down"
          title={t('detector.lastVertexDepth')}
          subtitle={
            lastVertex ? formatDepth(lastVertex.reading) : t('recording.options.needsVertex')
          }
          isDisabled={!lastVertex}
          onPress={() => setIsTypingDepth(true)}
        />
        {renderOption('recordPoint', stored && handleRecordPoint)}
        {sourceFeatureId === null &&
          renderOption(
            'form',
            stored && (() => openDraftForm({ featureId: stored.featureId, keepsDraft: true })),
          )}
        {renderOption(otherInputMode, () => actions.setInputMode(otherInputMode))}
        {renderOption('pause', stored && actions.pauseDraft)}
      </ListCard>
    </Sheet>
  );
}
