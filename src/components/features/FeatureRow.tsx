import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { getAttribute } from '@/domain/features/attributes';
import type { FeatureId } from '@/domain/features/types';
import { estimateDistanceToGeometryM } from '@/domain/geometry/groundDistance';
import type { Coordinate } from '@/domain/geometry/types';
import { useFeaturePageQuery } from '@/hooks/features/useFeatureDetails';
import { useFormatters } from '@/hooks/useFormatters';
import { describeFieldValue } from '@/i18n/describeField';
import { UNKNOWN_VALUE } from '@/i18n/formatters';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { FeatureSymbol } from './FeatureSymbol';

interface FeatureRowProps {
  featureId: FeatureId;
  /** The ids that load together with this one. */
  pageIds: FeatureId[];
  /** Shows the distance from this position. */
  origin?: Coordinate | null;
  showsLayerName?: boolean;
  onPress: (featureId: FeatureId) => void;
}

const SUMMARY_VALUE_COUNT = 3;
const MAX_SUMMARY_LENGTH = 70;

export function FeatureRow({
  featureId,
  pageIds,
  origin,
  showsLayerName = false,
  onPress,
}: FeatureRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const details = useFeaturePageQuery(pageIds).data?.find(
    ({ feature }) => feature.id === featureId,
  );
  if (!details) {
    return (
      <View style={[styles.row, styles.skeleton]}>
        <View style={styles.emblem} />
        <View style={styles.skeletonText} />
      </View>
    );
  }

  const { feature, layer, fields, media, title } = details;
  const values = fields
    .map((field) =>
      describeFieldValue(t, formatters, field, getAttribute(feature.attributes, field.key)),
    )
    .filter(
      (text, fieldIndex) =>
        text !== UNKNOWN_VALUE && text !== title && fields[fieldIndex]?.type !== 'boolean',
    );
  const summary = (showsLayerName ? [layer.name, ...values] : values)
    .slice(0, SUMMARY_VALUE_COUNT)
    .join(' · ');
  const distanceM = origin ? estimateDistanceToGeometryM(origin, feature.geometry) : null;

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={
          truncate(summary, { length: MAX_SUMMARY_LENGTH, omission: '…' }) ||
          formatters.formatDateTime(feature.createdAt)
        }
        leading={
          <View style={styles.emblem}>
            {media[0] ? (
              <Image source={{ uri: media[0].thumbnailUri }} style={StyleSheet.absoluteFill} />
            ) : (
              <FeatureSymbol feature={feature} layer={layer} />
            )}
          </View>
        }
        control={distanceM === null ? 'chevron' : undefined}
        badge={
          distanceM !== null && (
            <Badge label={formatters.formatLength(distanceM, distanceM < 10 ? 1 : 0)} />
          )
        }
        onPress={() => onPress(featureId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, justifyContent: 'center' },
  skeleton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  skeletonText: {
    flex: 1,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  emblem: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
