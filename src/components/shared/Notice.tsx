import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { Intent } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  intent: Intent;
  title?: string;
  message?: string;
  icon?: IconName;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

export const INTENT_ICONS: Record<Intent, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Notice({ intent, title, message, icon, children }: NoticeProps): ReactElement {
  const { background, foreground } = usePalette().intents[intent];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.content}>
        <Icon name={icon ?? INTENT_ICONS[intent]} size={20} color={foreground} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="button" color={foreground}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="message" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  content: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
