import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '@/components/map/MapButton';
import type { MapPartProps } from '@/components/map/types';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';

export function DigitizeButton({ project, layers }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const { startDraft } = useRecordingActions();
  const editableLayers = layers.filter((layer) => layer.editable);
  const layer = editableLayers.find(({ id }) => id === project.activeLayerId) ?? editableLayers[0];
  const geometryType = layer?.geometryType ?? 'point';
  return (
    <MapButton
      icon="draw"
      label={t('recording.digitize.title')}
      onPress={() => startDraft({ projectId: project.id, geometryType, inputMode: 'digitize' })}
    />
  );
}
