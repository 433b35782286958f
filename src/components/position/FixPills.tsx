import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type { FixType, PositionSample } from '@/domain/position/types';
import { useFormatters } from '@/hooks/useFormatters';
import { formatSampleAccuracy } from '@/i18n/describeMeasurement';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { StatusPill } from './StatusPill';

const FIX_COLORS: Record<FixType, string> = {
  none: colors.textMutedOnBrand,
  autonomous: colors.textOnBrand,
  dgnss: colors.actionOnBrand,
  rtkFloat: colors.highlight,
  rtkFixed: colors.successOnBrand,
};

interface FixPillsProps {
  sample: PositionSample;
  isMocked: boolean;
  isRejected: boolean;
}

export function FixPills({ sample, isMocked, isRejected }: FixPillsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const pillProps = { color: FIX_COLORS[sample.fixType], isRejected };
  const textColor = isRejected ? colors.textOnBrand : colors.text;
  const satelliteCountText = formatters.formatNumber(sample.satelliteCount);
  return (
    <View style={styles.pills}>
      <StatusPill
        {...pillProps}
        label={isMocked ? t('position.bar.mocked') : t(`position.fixType.${sample.fixType}`)}
      />
      <StatusPill {...pillProps} label={`H ${formatSampleAccuracy(formatters, sample)}`} />
      <StatusPill
        {...pillProps}
        label={`V ${formatters.formatAccuracy(sample.verticalAccuracyM)}`}
      />
      <View style={styles.satellites}>
        <Icon name="satellite-variant" size={15} color={textColor} />
        <AppText
          variant="label"
          color={textColor}
          aria-label={`${t('position.detail.satellites')} ${satelliteCountText}`}
          maxFontSizeMultiplier={maxFontScales.statusBar}
        >
          {satelliteCountText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  satellites: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
