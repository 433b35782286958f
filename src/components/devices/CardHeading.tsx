import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** A badge or a button, outside the pressable area. */
  trailing: ReactNode;
  onPress: () => void;
}

export function CardHeading({
  icon,
  title,
  subtitle,
  trailing,
  onPress,
}: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Touchable aria-label={`${title}, ${subtitle}`} onPress={onPress} style={styles.target}>
        <Icon name={icon} size={28} color={colors.actionOnBrand} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  // With large text, `trailing` wraps below the title and leaves it whole.
  target: {
    flexGrow: 1,
    flexBasis: 164,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
