import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FeatureRows } from '@/components/features/FeatureRows';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useMatchesQuery } from '@/hooks/query/useFeatureQueries';
import { useQueryEditor } from '@/hooks/query/useQueryEditor';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { describeError } from '@/i18n/describeError';
import type { QueryLayer } from '@/services/query/listQueryLayers';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { QueryForm } from './QueryForm';
import { SavedQueryActions } from './SavedQueryActions';

interface QueryBuilderProps {
  layers: [QueryLayer, ...QueryLayer[]];
  requestedLayerId?: string;
}

export function QueryBuilder({ layers, requestedLayerId }: QueryBuilderProps): ReactElement {
  const [{ projectId }] = layers;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToMap = useReturnToMap(projectId);
  const editor = useQueryEditor(layers, requestedLayerId);
  const { layer, query } = editor;
  const debouncedQuery = useDebouncedValue(query);
  const matchesQuery = useMatchesQuery(debouncedQuery);
  const { featureIds, bounds } = matchesQuery.data ?? { featureIds: [], bounds: null };
  const matches = { layerId: layer.id, featureIds };
  const isCounting =
    query !== debouncedQuery || matchesQuery.isPending || matchesQuery.isPlaceholderData;
  const hasNoMatches = isCounting || featureIds.length === 0;

  return (
    <Screen
      title={t('query.title')}
      headerActions={<SavedQueryActions editor={editor} layers={layers} />}
      footer={
        <View style={styles.footer}>
          {matchesQuery.isError && (
            <Notice intent="danger" message={describeError(t, matchesQuery.error)} />
          )}
          <View style={styles.count}>
            <AppText variant="heading" aria-live="polite" isMuted={isCounting}>
              {t('query.matchCount', { count: featureIds.length, total: layer.featureCount })}
            </AppText>
            {isCounting && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
            )}
          </View>
          <Row isSingleLine style={styles.actions}>
            <Button
              variant="outline"
              label={t('query.export')}
              isDisabled={hasNoMatches}
              onPress={() =>
                navigation.navigate('Export', {
                  projectId,
                  selection: matches,
                })
              }
            />
            <Button
              isWide
              icon="map-outline"
              label={t('query.showOnMap')}
              isDisabled={hasNoMatches}
              onPress={() => returnToMap({ type: 'highlightMatches', matches, bounds })}
            />
          </Row>
        </View>
      }
    >
      <FeatureRows
        projectId={projectId}
        featureIds={featureIds}
        header={
          <QueryForm editor={editor} layers={layers} hasNoMatches={hasNoMatches && !isCounting} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The count sits above the actions on a phone, and beside them in a wide layout.
  footer: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.lg },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  count: { minWidth: 220, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
