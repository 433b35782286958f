import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeaturePartProps } from '@/components/features/types';
import { ToolButton } from '@/components/shared/ToolButton';
import { findNearestMarker, listVertexMarkers } from '@/domain/stakeOut/markers';
import { useMap } from '@/hooks/map/useMap';
import { useSelectGoal, useStartGuidance } from '@/hooks/stakeOut/useStakeGoal';

/** A point opens the dial. A line or a surface shows its vertices, from the one that was pressed. */
export function StakeOutFeatureButton({
  project,
  details: { title, feature },
}: FeaturePartProps): ReactElement {
  const { t } = useTranslation();
  const map = useMap();
  const selectGoal = useSelectGoal();
  const startGuidance = useStartGuidance(project.id);

  function handlePress(): void {
    const markers = listVertexMarkers(title, feature);
    const marker = findNearestMarker(markers, map.store.getState().camera.center);
    if (marker) {
      const showGoal = markers.length === 1 ? startGuidance : selectGoal;
      showGoal(marker.selection);
      map.startTool('stakeOut');
    }
  }

  return <ToolButton icon="flag-outline" label={t('stakeOut.action')} onPress={handlePress} />;
}
