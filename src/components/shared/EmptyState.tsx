import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { usePalette } from '@/hooks/usePalette';
import type { Intent } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  intent?: Intent;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with a centred explanation and the next step. */
export function EmptyState({
  icon,
  intent = 'info',
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { background, foreground } = usePalette().intents[intent];
  // A picture would push the next step out of view.
  const isCompact = useIsLandscapePhone();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {!isCompact && illustration}
      {!isCompact && icon && (
        <View style={[styles.iconDisc, { backgroundColor: background }]}>
          <Icon name={icon} size={40} color={foreground} />
        </View>
      )}
      <AppText role="heading" variant={illustration ? 'display' : 'title'} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText isMuted style={[styles.text, isCompact && styles.wideText]}>
          {message}
        </AppText>
      )}
      {children ? (
        <View style={isCompact ? styles.actionRow : styles.actions}>{children}</View>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconDisc: { padding: 20, marginBottom: spacing.sm, borderRadius: radii.pill },
  text: { maxWidth: 340, textAlign: 'center' },
  wideText: { maxWidth: '100%' },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  actions: { width: '100%', maxWidth: 340, gap: spacing.md, marginTop: spacing.lg },
});
