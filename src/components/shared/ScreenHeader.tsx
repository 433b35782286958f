import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaletteContext } from '@/contexts/PaletteContext';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { brandPalette, colors } from '@/theme/colors';
import { readableColumn, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SafeArea } from './SafeArea';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a form. `none` suits a home tab, and makes the title larger. */
  exitButton?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onExit?: () => void;
  /** Shown before the title of a home tab. */
  emblem?: ReactNode;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exitButton = 'back',
  onExit,
  emblem,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLandscapePhone = useIsLandscapePhone();
  const isHomeTab = exitButton === 'none';
  return (
    <PaletteContext value={brandPalette}>
      <SafeArea edges={['top', 'left', 'right']} style={styles.header}>
        <View
          style={[styles.bar, isHomeTab && styles.homeBar, isLandscapePhone && styles.compactBar]}
        >
          {!isHomeTab && (
            <IconButton
              icon={exitButton === 'close' ? 'close' : 'arrow-left'}
              label={t(`common.${exitButton}`)}
              onPress={onExit ?? navigation.goBack}
            />
          )}
          {emblem}
          <View style={styles.titles}>
            <AppText role="heading" variant={isHomeTab ? 'display' : 'title'} numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color={colors.actionOnBrand} numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {headerActions}
        </View>
      </SafeArea>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.brand },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  homeBar: { ...readableColumn, minHeight: 60, paddingLeft: spacing.md },
  compactBar: { minHeight: sizes.target },
  titles: { flex: 1, marginLeft: spacing.xs, paddingVertical: spacing.xs },
});
