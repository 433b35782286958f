import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { Satellite } from '@/domain/position/types';
import { constellationColors } from '@/theme/constellationColors';
import { spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

const FULL_SCALE_DB_HZ = 55;

/** Keeps room for the name of a constellation with few satellites. */
const MIN_GROUP_WEIGHT = 5;

interface SignalBarsProps {
  satellites: Satellite[];
}

/** For a navy background. It is also the legend of the sky plot. */
export function SignalBars({ satellites }: SignalBarsProps): ReactElement {
  const groups = Object.entries(groupBy(satellites, 'constellation'));
  return (
    <View style={styles.groups}>
      {groups.map(([name, members]) => (
        <View key={name} style={{ flex: Math.max(members.length, MIN_GROUP_WEIGHT) }}>
          <View style={styles.bars}>
            {members.map(({ id, constellation, signalDbHz, isUsed }) => (
              <View
                key={id}
                style={[
                  styles.bar,
                  !isUsed && styles.unusedBar,
                  {
                    height: `${Math.min(1, (signalDbHz ?? 0) / FULL_SCALE_DB_HZ) * 100}%`,
                    backgroundColor: constellationColors[constellation],
                  },
                ]}
              />
            ))}
          </View>
          <AppText
            variant="iconLabel"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.singleLine}
            adjustsFontSizeToFit
          >
            {name}
          </AppText>
          <AppText variant="iconLabel" isMuted>
            {`${members.filter((member) => member.isUsed).length}/${members.length}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', gap: spacing.sm },
  bars: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginBottom: spacing.xs,
  },
  bar: { flex: 1, maxWidth: 12, minHeight: 2, borderRadius: 2 },
  unusedBar: { opacity: 0.35 },
});
