import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ACCURACY_CLASSES } from '@/domain/accuracyClass/types';
import { accuracyClassColors } from '@/theme/accuracyClassColors';
import { radii, spacing } from '@/theme/metrics';

export function ClassLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {ACCURACY_CLASSES.map((accuracyClass) => (
        <View key={accuracyClass} style={styles.entry}>
          <View style={[styles.line, { backgroundColor: accuracyClassColors[accuracyClass] }]} />
          <AppText variant="caption">{t(`accuracyClass.name.${accuracyClass}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
  entry: { flexGrow: 1, gap: spacing.xs },
  line: { height: 5, borderRadius: radii.pill },
});
