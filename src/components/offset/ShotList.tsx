import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { getTrueAzimuthDeg } from '@/domain/offset/solveOffset';
import type { Observation } from '@/domain/offset/types';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface ShotListProps {
  observations: Observation[];
}

export function ShotList({ observations }: ShotListProps): ReactElement {
  const { t } = useTranslation();
  const { formatAngle, formatLength } = useFormatters();

  function describeAzimuth(observation: Observation): string {
    const { shot, declinationDeg } = observation;
    if (shot.azimuthDeg === null) return t('offset.shot.noAzimuth');
    if (shot.isAzimuthTrue) return t('offset.shot.trueAzimuth');
    return t('offset.shot.declination', {
      declination: `${declinationDeg > 0 ? '+' : ''}${formatAngle(declinationDeg, 2)}`,
      azimuth: formatAngle(getTrueAzimuthDeg(observation), 2),
    });
  }

  return (
    <ListCard>
      {observations.map((observation, index) => {
        const { horizontalDistanceM, azimuthDeg, inclinationDeg, isLowQuality } = observation.shot;
        return (
          <View key={index} style={styles.row}>
            <Icon
              name={index === 0 ? 'numeric-1-circle' : 'numeric-2-circle'}
              color={colors.brand}
            />
            <View style={styles.texts}>
              <AppText variant="label">
                {t('offset.shot.values', {
                  distance: formatLength(horizontalDistanceM),
                  azimuth: formatAngle(azimuthDeg, 1),
                  inclination: formatAngle(inclinationDeg, 1),
                })}
              </AppText>
              <AppText variant="caption" isMuted>
                {describeAzimuth(observation)}
              </AppText>
              {isLowQuality && <Badge intent="warning" label={t('offset.shot.lowQuality')} />}
            </View>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start' },
});
