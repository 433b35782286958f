import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import {
  classifyFeature,
  classifyVertex,
  computeUncertainty,
} from '@/domain/accuracyClass/classify';
import { ACCURACY_CLASSES, type AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { Vertex } from '@/domain/features/types';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/metrics';

import { ClassBadge } from './ClassBadge';

interface ClassSummaryProps {
  vertices: Vertex[];
  settings: AccuracyClassSettings;
}

/** The class, beside the uncertainty of a single vertex or the vertex count of each class. */
export function ClassSummary({ vertices, settings }: ClassSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const singleVertex = vertices.length === 1 ? vertices[0] : undefined;

  function describeUncertainty(vertex: Vertex): string {
    const uncertainty = computeUncertainty(vertex, settings);
    return uncertainty
      ? t('accuracyClass.uncertainty', {
          plan: formatLength(uncertainty.planM, 3),
          height: formatLength(uncertainty.heightM, 3),
        })
      : t('accuracyClass.unclassifiedReason');
  }

  function describeCounts(): string {
    const countByClass = countBy(vertices, (vertex) => classifyVertex(vertex, settings));
    const counts = ACCURACY_CLASSES.flatMap((accuracyClass) => {
      const count = countByClass[accuracyClass];
      return count ? t(`accuracyClass.count.${accuracyClass}`, { count }) : [];
    });
    return t('accuracyClass.vertexCounts', { counts: counts.join(', ') });
  }

  return (
    <View style={styles.summary}>
      <ClassBadge accuracyClass={classifyFeature(vertices, settings)} />
      <AppText variant="caption" isMuted style={styles.caption}>
        {singleVertex ? describeUncertainty(singleVertex) : describeCounts()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, fontVariant: ['tabular-nums'] },
});
