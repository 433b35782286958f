import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from '@/components/shared/Divider';
import type { Feature, FeatureId } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import type { FeatureDetails } from '@/services/features/featureDetails';

import { FeatureRow } from './FeatureRow';

interface FeatureRowsProps {
  featureIds: FeatureId[];
  origin?: Coordinate | null;
  /** Scrolls with the rows. */
  header?: ReactElement;
  onPress: (details: FeatureDetails<Feature>) => void;
}

const PAGE_SIZE = 40;

/** A list of any length. Only the pages on screen are loaded. */
export function FeatureRows({
  featureIds,
  origin,
  header,
  onPress,
}: FeatureRowsProps): ReactElement {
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
            onPress={onPress}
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
