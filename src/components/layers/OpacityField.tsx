import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { useEditLayer } from '@/hooks/layers/useLayerMutations';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

import type { LayerProps } from './types';

export function OpacityField({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const edit = useEditLayer(layer.id);
  const storedPercentage = Math.round(layer.opacity * 100);
  const [percentage, setPercentage] = useState(storedPercentage);

  return (
    <FieldFrame label={t('layers.style.opacity')}>
      <View style={styles.row}>
        <Slider
          accessibilityLabel={t('layers.style.opacity')}
          minimumValue={10}
          maximumValue={100}
          step={5}
          tapToSeek
          value={storedPercentage}
          onValueChange={setPercentage}
          onSlidingComplete={(value) => edit.run({ opacity: value / 100 })}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.action}
          style={styles.slider}
        />
        <AppText variant="bodyStrong" style={styles.value}>
          {t('layers.percentage', { value: percentage })}
        </AppText>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.target },
  value: { minWidth: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
