import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for a swatch or a thumbnail. */
  leading?: ReactNode;
  /** A status at the end of the row, inside the pressable area. */
  badge?: ReactNode;
  /** Buttons, outside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The indicator at the end of the row. A radio, a checkbox or a switch shows `isChecked`. */
  control?: 'chevron' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const CHECK_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  control,
  isChecked,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? palette.danger : palette.action} />}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? palette.danger : undefined}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
      {badge}
      {control === 'chevron' && <Icon name="chevron-right" color={palette.textMuted} />}
      {control === 'switch' && <SwitchIndicator isOn={isChecked ?? false} />}
      {(control === 'radio' || control === 'checkbox') && (
        <Icon
          name={CHECK_ICONS[control][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? palette.action : palette.textMuted}
        />
      )}
    </>
  );
  const contentStyle = [styles.content, trailing ? styles.contentBeforeTrailing : null];

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {onPress ? (
        <Touchable
          role={control === 'chevron' ? 'button' : control}
          aria-label={title}
          aria-checked={isChecked}
          accessibilityHint={subtitle}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: 14,
    paddingVertical: 10,
  },
  contentBeforeTrailing: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  disabled: { opacity: 0.5 },
});
