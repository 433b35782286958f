import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface ResumeCardProps {
  title: string;
  subtitle: string;
  /** An `IconButton` that declines the offer. */
  declineButton: ReactNode;
  isBusy?: boolean;
  onResume: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shown under the buttons. */
  children?: ReactNode;
}

/** A one-row offer to resume interrupted work. */
export function ResumeCard({
  title,
  subtitle,
  declineButton,
  isBusy,
  onResume,
  style,
  children,
}: ResumeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" isMuted numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {declineButton}
        <Button
          label={t('recording.unfinished.resume')}
          isBusy={isBusy}
          onPress={onResume}
          style={styles.resume}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingLeft: spacing.sm },
  resume: { minHeight: sizes.target, paddingHorizontal: spacing.md },
});
