import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { PickerField } from '@/components/shared/PickerField';
import { QuantityDialog } from '@/components/shared/QuantityDialog';
import { Section } from '@/components/shared/Section';
import { createGasScale, GAS_CLASSES } from '@/domain/gas/gasReadings';
import { GAS_UNITS, type GasScale } from '@/domain/gas/types';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, spacing } from '@/theme/metrics';

interface GasScaleSectionProps {
  scale: GasScale;
  onChange: (scale: GasScale) => void;
}

const MAX_THRESHOLD = 1_000_000;

export function GasScaleSection({ scale, onChange }: GasScaleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const unit = t(`gas.units.${scale.unit}`);

  function handleThresholdSubmit(alarmThreshold: number): void {
    onChange({ ...scale, alarmThreshold });
    setIsEditing(false);
  }

  return (
    <Section title={t('gas.scale.title')} hint={t('gas.scale.hint')}>
      <PickerField
        label={t('gas.scale.unit')}
        choices={GAS_UNITS.map((value) => ({ value, label: t(`gas.units.${value}`) }))}
        selectedValue={scale.unit}
        onSelect={(selectedUnit) => onChange(createGasScale(selectedUnit))}
      />
      <ListCard>
        <ListRow
          icon="alarm-light-outline"
          title={t('gas.scale.threshold')}
          subtitle={`${formatInputNumber(scale.alarmThreshold)} ${unit}`}
          control="chevron"
          onPress={() => setIsEditing(true)}
        />
        <View style={styles.legend}>
          {GAS_CLASSES.map(({ minFraction, color }) => (
            <View key={color} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption">{`≥ ${formatInputNumber(minFraction * scale.alarmThreshold)}`}</AppText>
            </View>
          ))}
        </View>
      </ListCard>
      {isEditing && (
        <QuantityDialog
          title={t('gas.scale.threshold')}
          label={t('gas.scale.thresholdLabel')}
          unit={unit}
          maxValue={MAX_THRESHOLD}
          initialText={formatInputNumber(scale.alarmThreshold)}
          submitLabel={t('common.save')}
          onSubmit={handleThresholdSubmit}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  legendEntry: { flex: 1, gap: spacing.xs },
  swatch: { height: spacing.sm, borderRadius: radii.pill },
});
