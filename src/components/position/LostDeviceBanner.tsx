import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { SafeArea } from '@/components/shared/SafeArea';
import { Touchable } from '@/components/shared/Touchable';
import { useKnownDevices } from '@/hooks/devices/useDevices';
import { usePositionProblem } from '@/hooks/position/usePosition';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

interface LostDeviceBannerProps {
  /** The sides where the banner reaches the edge of the screen. */
  edges?: Edge[];
}

/** Names the instruments whose connection dropped, and opens Devices. It is empty without any. */
export function LostDeviceBanner({
  edges = ['left', 'right'],
}: LostDeviceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSourceLost = usePositionProblem() === 'receiverLost';
  const lostDevices = useKnownDevices().filter((device) => device.status.state === 'lost');
  if (lostDevices.length === 0) {
    return null;
  }
  return (
    <SafeArea role="alert" aria-live="assertive" edges={edges} style={styles.banner}>
      <Touchable onPress={() => navigation.navigate('Devices')} style={styles.content}>
        <Icon name="link-off" size={22} color={colors.textOnBrand} />
        <View style={styles.texts}>
          <AppText variant="label" color={colors.textOnBrand} numberOfLines={1}>
            {t('devices.banner.title', { names: lostDevices.map(({ name }) => name).join(', ') })}
          </AppText>
          <AppText variant="caption" color={colors.textOnBrand}>
            {t(isSourceLost ? 'devices.banner.paused' : 'devices.banner.retrying')}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.textOnBrand} />
      </Touchable>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.danger },
  content: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
