import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { countShapeVertices, locateVertex, type Shape } from '@/domain/features/shape';
import { useFormatters } from '@/hooks/useFormatters';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';

interface VertexStepperProps {
  shape: Shape;
  selectedIndex: number;
  onSelect: (vertexIndex: number) => void;
}

export function VertexStepper({
  shape,
  selectedIndex,
  onSelect,
}: VertexStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatNumber } = useFormatters();
  const vertexCount = countShapeVertices(shape);
  const { vertex } = locateVertex(shape, selectedIndex);
  const { origin, measurement, coordinate } = vertex;
  const details = [
    t(`features.origin.${origin}`),
    measurement &&
      `H ${getEstimatePrefix([vertex])}${formatAccuracy(measurement.horizontalAccuracyM)}`,
    `Z ${formatNumber(coordinate[2] ?? null, 2)}`,
  ];

  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('editing.vertex.previous')}
        isDisabled={vertexCount === 1}
        onPress={() => onSelect((selectedIndex + vertexCount - 1) % vertexCount)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="label">
          {t('editing.vertex.position', { number: selectedIndex + 1, total: vertexCount })}
        </AppText>
        <AppText variant="caption" isMuted numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('editing.vertex.next')}
        isDisabled={vertexCount === 1}
        onPress={() => onSelect((selectedIndex + 1) % vertexCount)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  texts: { flex: 1, alignItems: 'center' },
});
