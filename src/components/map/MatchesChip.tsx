import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import { useMap, useMapState } from '@/hooks/map/useMap';
import { spacing } from '@/theme/metrics';

export function MatchesChip(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMap();
  const count = useMapState((state) => state.matches?.featureIds.length);
  if (count === undefined) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('map.clearMatches')}
      hitSlop={spacing.md}
      onPress={() => store.setState({ matches: null })}
    >
      <Badge isFloating intent="warning" icon="close" label={t('map.matchCount', { count })} />
    </Touchable>
  );
}
