import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureRows } from '@/components/features/FeatureRows';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Divider } from '@/components/shared/Divider';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { NoResults } from '@/components/shared/NoResults';
import { Notice } from '@/components/shared/Notice';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { SearchField } from '@/components/shared/SearchField';
import { useFeatureSearchQuery } from '@/hooks/features/useFeatureDetails';
import { useSortOrigin } from '@/hooks/features/useSortOrigin';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

type FeatureListScreenProps = StaticScreenProps<{ layerId: string }>;

const SORT_ORDERS = ['newest', 'oldest', 'nearest'] as const;

export function FeatureListScreen({ route }: FeatureListScreenProps): ReactElement {
  const { layerId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('newest');
  const origin = useSortOrigin(sortOrder === 'nearest');
  const searchQuery = useFeatureSearchQuery({
    layerId,
    searchText: useDebouncedValue(searchText),
    order: sortOrder === 'nearest' ? (origin ?? 'newest') : sortOrder,
  });

  return (
    <QueryBoundary query={searchQuery} screenTitle={t('features.list.title')}>
      {({ layer, featureIds }) => (
        <Screen
          title={layer.name}
          subtitle={t('common.featureCount', { count: featureIds.length })}
          headerActions={
            <IconButton
              icon="filter-outline"
              label={t('query.title')}
              onPress={() => navigation.navigate('Query', { projectId: layer.projectId, layerId })}
            />
          }
        >
          <View style={styles.controls}>
            <SearchField
              label={t('features.list.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChoiceChips
              choices={SORT_ORDERS.map((value) => ({ value, label: t(`features.list.${value}`) }))}
              selectedValue={sortOrder}
              onSelect={setSortOrder}
            />
            {sortOrder === 'nearest' && !origin && (
              <Notice intent="warning" message={t('features.list.noPosition')} />
            )}
          </View>
          <Divider />
          {featureIds.length > 0 && (
            <FeatureRows projectId={layer.projectId} featureIds={featureIds} origin={origin} />
          )}
          {featureIds.length === 0 && searchText !== '' && <NoResults />}
          {featureIds.length === 0 && searchText === '' && (
            <EmptyState
              icon="map-marker-outline"
              title={t('features.list.emptyTitle')}
              message={t('features.list.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
});
