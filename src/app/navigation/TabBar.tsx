import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { SafeArea } from '@/components/shared/SafeArea';
import { Touchable } from '@/components/shared/Touchable';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { brandPalette, colors } from '@/theme/colors';
import { readableColumn, sizes, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

const TABS = [
  { routeName: 'ProjectsTab', icon: 'folder-multiple-outline', labelKey: 'common.tabs.projects' },
  { routeName: 'FormsTab', icon: 'form-select', labelKey: 'common.tabs.forms' },
  { routeName: 'DevicesTab', icon: 'bluetooth', labelKey: 'common.tabs.devices' },
  { routeName: 'SettingsTab', icon: 'cog-outline', labelKey: 'common.tabs.settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <SafeArea edges={['left', 'right', 'bottom']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? colors.highlight : colors.textMutedOnBrand;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isLandscapePhone && styles.compactTab]}
            >
              <Icon name={icon} color={color} />
              <AppText
                variant="iconLabel"
                color={color}
                maxFontSizeMultiplier={maxFontScales.buttonLabel}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.brandDeep, borderTopWidth: 1, borderTopColor: brandPalette.card },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  compactTab: { minHeight: sizes.target, flexDirection: 'row', gap: spacing.sm },
});
