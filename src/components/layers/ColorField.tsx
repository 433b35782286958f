import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/shared/FieldFrame';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { LAYER_COLORS } from '@/domain/layers/layerColors';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

interface ColorFieldProps {
  value: string;
  hint?: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, hint, onChange }: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('layers.style.color')} hint={hint}>
      <View role="radiogroup" style={styles.swatches}>
        {LAYER_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`layers.colorName.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: color },
                color === value && styles.selected,
              ]}
            >
              {color === value && <Icon name="check-bold" size={20} color={colors.textOnBrand} />}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', height: sizes.target, padding: spacing.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  selected: { borderWidth: 2, borderColor: colors.text },
});
