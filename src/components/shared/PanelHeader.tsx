import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  emblem?: ReactNode;
  /** Icon buttons before the close button. */
  headerActions?: ReactNode;
  onClose: () => void;
}

export function PanelHeader({
  title,
  subtitle,
  emblem,
  headerActions,
  onClose,
}: PanelHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  return (
    <>
      <View style={[styles.handle, isWideLayout && styles.hiddenHandle]} />
      <View style={[styles.header, subtitle !== undefined && styles.subtitleInset]}>
        {emblem ? <View style={styles.emblem}>{emblem}</View> : null}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.singleLine}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" isMuted numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerActions}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  hiddenHandle: { marginTop: 2, opacity: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  subtitleInset: { paddingTop: 2, paddingBottom: spacing.sm },
  emblem: { marginRight: 10 },
  titles: { flex: 1 },
});
