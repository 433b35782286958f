import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { useRecordingOptions } from '@/hooks/recording/useRecording';
import { useFormatters } from '@/hooks/useFormatters';
import { lightPalette } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const { background, foreground } = lightPalette.intents.info;

export function AutomaticVerticesStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInputNumber, formatLength } = useFormatters();
  const [{ automaticInterval }, updateOptions] = useRecordingOptions();
  if (!automaticInterval) {
    return null;
  }
  const interval =
    automaticInterval.type === 'distance'
      ? formatLength(automaticInterval.distanceM)
      : `${formatInputNumber(automaticInterval.seconds)} s`;
  return (
    <View style={styles.status}>
      <Icon name="walk" size={20} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.text}>
        {t('recording.automatic.running', { interval })}
      </AppText>
      <IconButton
        icon="stop-circle-outline"
        color={foreground}
        label={t('recording.automatic.stop')}
        onPress={() => updateOptions({ automaticInterval: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: background,
  },
  text: { flex: 1 },
});
