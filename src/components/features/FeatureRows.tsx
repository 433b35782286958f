import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from '@/components/shared/Divider';
import type { FeatureId } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';

import { FeatureRow } from './FeatureRow';

interface FeatureRowsProps {
  projectId: string;
  featureIds: FeatureId[];
  origin?: Coordinate | null;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

const PAGE_SIZE = 40;

/** A list of any length. Only the pages on screen are loaded. A row opens on the map. */
export function FeatureRows({
  projectId,
  featureIds,
  origin,
  header,
}: FeatureRowsProps): ReactElement {
  const returnToMap = useReturnToMap(projectId);
  return (
    <FlashList
      data={featureIds}
      keyExtractor={String}
      renderItem={({ item, index }) => {
        const pageStart = index - (index % PAGE_SIZE);
        return (
          <FeatureRow
            featureId={item}
            pageIds={featureIds.slice(pageStart, pageStart + PAGE_SIZE)}
            origin={origin}
            onPress={(featureId) => returnToMap({ type: 'showFeature', featureId })}
          />
        );
      }}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
