import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { OTHER_VALUES_COLOR } from '@/domain/symbology/symbology';
import type { LegendEntry } from '@/domain/symbology/types';
import { spacing } from '@/theme/metrics';

import { LayerSymbol } from './LayerSymbol';
import type { LayerProps } from './types';

interface LegendProps extends LayerProps {
  entries: LegendEntry[];
}

export function Legend({ layer, entries }: LegendProps): ReactElement {
  const { t } = useTranslation();
  const allEntries = [
    ...entries,
    { option: t('layers.style.otherValues'), color: OTHER_VALUES_COLOR },
  ];
  return (
    <View style={styles.legend}>
      {allEntries.map(({ option, color }, entryIndex) => (
        <View key={entryIndex} style={styles.entry}>
          <LayerSymbol layer={{ ...layer, color, geometryType: layer.geometryType ?? 'point' }} />
          <AppText variant="message" style={styles.label}>
            {option}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.lg },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
