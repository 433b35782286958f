import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '@/components/map/MapButton';
import { Rail } from '@/components/map/Rail';
import { Divider } from '@/components/shared/Divider';
import type { IconName } from '@/components/shared/Icon';
import type { GeometryType } from '@/domain/geometry/types';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';

interface RecordingRailProps {
  projectId: string;
}

export function RecordingRail({ projectId }: RecordingRailProps): ReactElement {
  const { t } = useTranslation();
  const { startDraft } = useRecordingActions();

  function renderButton(geometryType: GeometryType, icon: IconName): ReactElement {
    return (
      <MapButton
        icon={icon}
        label={t(`recording.geometryType.${geometryType}`)}
        accessibilityLabel={t(`recording.start.${geometryType}`)}
        isAccent={geometryType === 'point'}
        onPress={() => startDraft({ projectId, geometryType, inputMode: 'gnss' })}
      />
    );
  }

  return (
    <Rail>
      {renderButton('polygon', 'vector-polygon')}
      <Divider />
      {renderButton('line', 'vector-polyline')}
      <Divider />
      {renderButton('point', 'map-marker-plus')}
    </Rail>
  );
}
