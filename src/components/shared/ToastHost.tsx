import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useNotificationStore } from '@/hooks/useNotifications';
import { colors, lightPalette } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { INTENT_ICONS } from './Notice';
import { SafeArea } from './SafeArea';

const DURATION_MS_BY_INTENT = { success: 2500, info: 4000, danger: 7000 };

/** Covers the map's toolbar whole, instead of cutting through its icons. */
const MIN_HEIGHT_PT = 72;

/** Shows the latest toast at the top, clear of the keyboard and the main action. It takes no touch. */
export function ToastHost(): ReactElement | null {
  const store = useNotificationStore();
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      DURATION_MS_BY_INTENT[toast.intent],
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) {
    return null;
  }
  const { background, foreground } = lightPalette.intents[toast.intent];
  return (
    <SafeArea edges={['top']} style={styles.frame}>
      <View role="alert" style={[styles.toast, { backgroundColor: background }]}>
        <Icon name={INTENT_ICONS[toast.intent]} size={26} color={foreground} />
        <AppText variant="bodyStrong" color={colors.text} style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: MIN_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
