import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { FieldFrame } from '@/components/shared/FieldFrame';
import { Touchable } from '@/components/shared/Touchable';
import { getSymbology } from '@/domain/symbology/symbology';
import { POINT_SYMBOLS, type PointSymbol } from '@/domain/symbology/types';
import { colors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';
import { radii, sizes, spacing } from '@/theme/metrics';

import { PointSymbolShape } from './PointSymbolShape';
import type { LayerProps } from './types';

interface PointSymbolFieldProps extends LayerProps {
  onChange: (pointSymbol: PointSymbol) => void;
}

export function PointSymbolField({ layer, onChange }: PointSymbolFieldProps): ReactElement {
  const { t } = useTranslation();
  const selectedSymbol = getSymbology(layer).pointSymbol;
  return (
    <FieldFrame label={t('layers.style.pointSymbol')}>
      <View role="radiogroup" style={styles.tiles}>
        {POINT_SYMBOLS.map((pointSymbol) => (
          <Touchable
            key={pointSymbol}
            role="radio"
            aria-label={t(`layers.pointSymbol.${pointSymbol}`)}
            aria-checked={pointSymbol === selectedSymbol}
            onPress={() => onChange(pointSymbol)}
            style={styles.cell}
          >
            <View style={[styles.tile, pointSymbol === selectedSymbol && styles.selected]}>
              <Svg width={28} height={28} viewBox="-12 -12 24 24">
                <PointSymbolShape layer={{ ...layer, symbology: { pointSymbol } }} />
              </Svg>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', height: sizes.control, padding: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: mapColors.background,
  },
  selected: { borderWidth: 2, borderColor: colors.text },
});
