import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Touchable } from '@/components/shared/Touchable';
import type { Device } from '@/domain/devices/types';
import { useBaseDistanceKm } from '@/hooks/devices/useNtrip';
import { usePositionState } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';
import { UNKNOWN_VALUE } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';

import { AntennaHeightDialog } from './AntennaHeightDialog';
import { Readout } from './Readout';
import { SkyPlot } from './SkyPlot';

interface ReceiverSummaryProps {
  receiver: Device;
}

/** The sky plot and main figures of the selected receiver, for a navy background. */
export function ReceiverSummary({ receiver }: ReceiverSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatNumber } = useFormatters();
  const isNarrow = useSafeAreaFrame().width < 380;
  const { sample, signal, problem } = usePositionState((state) => state);
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const { antennaHeightM, isAntennaHeightApplied } = receiver.settings;
  const freshSample = problem === null ? sample : null;
  const correctionAgeS = freshSample && (signal?.correctionAgeS ?? null);
  const baseDistanceKm = useBaseDistanceKm();

  function describeCorrections(): string {
    if (correctionAgeS === null) {
      return UNKNOWN_VALUE;
    }
    const age = formatNumber(correctionAgeS);
    return baseDistanceKm === null
      ? t('position.detail.correctionAge', { age })
      : t('position.detail.correctionAgeAndBase', {
          age,
          distance: formatNumber(baseDistanceKm, 1),
        });
  }

  return (
    <View style={styles.summary}>
      <SkyPlot satellites={signal?.satellites ?? []} size={isNarrow ? 124 : 150} />
      <View style={styles.readouts}>
        <Readout
          label={t('position.detail.fix')}
          value={
            freshSample
              ? t('position.detail.fixSummary', {
                  fix: t(`position.fixType.${freshSample.fixType}`),
                  satellites: formatNumber(freshSample.satelliteCount),
                })
              : t('position.fixType.none')
          }
        />
        <Readout label={t('position.detail.corrections')} value={describeCorrections()} />
        {isAntennaHeightApplied ? (
          <Readout
            label={t('position.antenna.label')}
            value={t('position.antenna.setInReceiver')}
          />
        ) : (
          <Touchable onPress={() => setIsEditingHeight(true)} style={styles.antennaHeight}>
            <Readout
              label={t('position.antenna.label')}
              value={formatLength(antennaHeightM, 3)}
              isEditable
            />
          </Touchable>
        )}
      </View>
      {isEditingHeight && (
        <AntennaHeightDialog
          sourceId={receiver.id}
          antennaHeightM={antennaHeightM}
          onClose={() => setIsEditingHeight(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  readouts: { flex: 1, gap: 6 },
  antennaHeight: { minHeight: sizes.target },
});
