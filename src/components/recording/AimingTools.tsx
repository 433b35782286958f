import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import type { Vertex } from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { useRecordingOptions } from '@/hooks/recording/useRecording';

import { CoordinatesDialog } from './CoordinatesDialog';

interface AimingToolsProps {
  crsCode: string;
  onTypeVertex: (vertex: Vertex) => void;
}

/** The two tool buttons of every panel that places vertices by hand. */
export function AimingTools({ crsCode, onTypeVertex }: AimingToolsProps): ReactElement {
  const { t } = useTranslation();
  const [{ snapsToVertices }, updateOptions] = useRecordingOptions();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <ToolButton
        icon="keyboard-outline"
        label={t('recording.actions.coordinates')}
        accessibilityLabel={t('recording.coordinates.title')}
        onPress={() => setIsTyping(true)}
      />
      <ToolButton
        icon="image-filter-center-focus"
        label={t('recording.actions.snapping')}
        isSelected={snapsToVertices}
        onPress={() => updateOptions({ snapsToVertices: !snapsToVertices })}
      />
      {isTyping && (
        <CoordinatesDialog
          crsCode={crsCode}
          submitLabel={t('common.apply')}
          onSubmit={(coordinate) => onTypeVertex(createUnmeasuredVertex(coordinate, 'digitized'))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
