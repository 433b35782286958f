import isEqual from 'lodash/isEqual';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { PEN_COLORS, PEN_WIDTHS_PX } from '@/theme/sketchPens';

import type { SketchPen } from './SketchCanvas';

interface PenPickerProps {
  pen: SketchPen;
  onChange: (pen: SketchPen) => void;
  /** Shown after the widths. */
  children: ReactNode;
}

const COLOR_NAMES = ['red', 'yellow', 'green', 'blue', 'black', 'white'] as const;
const WIDTH_NAMES = ['thin', 'medium', 'thick'] as const;
const COLOR_DOT_SIZE = 28;

export function PenPicker({ pen, onChange, children }: PenPickerProps): ReactElement {
  const { t } = useTranslation();

  function renderOption(
    label: string,
    optionPen: SketchPen,
    dotColor: string,
    dotSize: number,
  ): ReactElement {
    const isSelected = isEqual(optionPen, pen);
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(optionPen)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <View
          style={[styles.dot, { width: dotSize, height: dotSize, backgroundColor: dotColor }]}
        />
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.colors}>
        {COLOR_NAMES.map((name) =>
          renderOption(
            t(`forms.sketch.pen.${name}`),
            { ...pen, color: PEN_COLORS[name] },
            PEN_COLORS[name],
            COLOR_DOT_SIZE,
          ),
        )}
      </View>
      <View style={styles.widths}>
        {WIDTH_NAMES.map((name) =>
          renderOption(
            t(`forms.sketch.pen.${name}`),
            { ...pen, widthPx: PEN_WIDTHS_PX[name] },
            colors.text,
            PEN_WIDTHS_PX[name] + 2,
          ),
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', justifyContent: 'space-between' },
  widths: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedOption: { borderColor: colors.action, backgroundColor: colors.surfaceMuted },
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.borderStrong },
});
