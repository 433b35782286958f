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

/** Clears the map's project strip and toolbar. */
const TOP_OFFSET_PT = 88;

/** Shows the latest toast near the top, clear of the keyboard and the main action. It takes no touch. */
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
        <Icon name={INTENT_ICONS[toast.intent]} size={22} color={foreground} />
        <AppText variant="label" color={colors.text} style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: TOP_OFFSET_PT,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
