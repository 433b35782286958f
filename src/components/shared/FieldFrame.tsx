import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldFrameProps {
  label: string;
  isRequired?: boolean;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above any input, and its error or hint below. */
export function FieldFrame({
  label,
  isRequired = false,
  error,
  hint,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color={palette.danger}>
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {error !== undefined && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color={palette.danger} />
          <AppText variant="message" color={palette.danger} style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
