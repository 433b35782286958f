import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, sizes, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A bordered text input without a label. Forms use `TextField`. */
export function InputBox({
  icon,
  unit,
  trailing,
  hasError = false,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // Inside a portal, `value` arrives one commit after the key press, which would move the caret.
  // A local copy of the text bridges that commit.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const emphasisColor = hasError ? palette.danger : palette.action;
  const borderStyle =
    hasError || isFocused
      ? { borderColor: emphasisColor, boxShadow: `inset 0 0 0 1px ${emphasisColor}` }
      : { borderColor: palette.borderStrong };

  return (
    <View style={[styles.box, { backgroundColor: palette.card }, borderStyle]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={palette.textMuted} />
        </View>
      )}
      <TextInput
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.action}
        disableFullscreenUI
        // iOS scrolls a multiline input clear of the keyboard only if the input does not scroll.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        value={text}
        onChangeText={(typedText) => {
          setText(typedText);
          onChangeText?.(typedText);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.text }, inputProps.multiline && styles.multiline]}
      />
      {unit ? (
        <AppText isMuted style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control, borderWidth: 1 },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 14, verticalAlign: 'top' },
  unit: { marginRight: 14 },
});
