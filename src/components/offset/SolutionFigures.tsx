import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Figure } from '@/components/shared/Figure';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { ELLIPSOID_HEIGHT_REFERENCE } from '@/domain/features/types';
import { hasLargeMisclosure } from '@/domain/offset/offset';
import type { OffsetSolution } from '@/domain/offset/types';
import { useFormatters } from '@/hooks/useFormatters';

interface SolutionFiguresProps {
  solution: OffsetSolution;
}

export function SolutionFigures({ solution }: SolutionFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { describeLength, formatLength, formatNumber } = useFormatters();
  const { vertex, misclosuresM } = solution;
  const accuracy = describeLength(vertex.measurement?.horizontalAccuracyM ?? null);
  const z = vertex.coordinate[2];
  const isEllipsoidal = vertex.heightReference === ELLIPSOID_HEIGHT_REFERENCE;
  const [first, second] = misclosuresM.map((misclosureM) => formatLength(misclosureM));
  return (
    <>
      {misclosuresM.length > 0 && (
        <Notice
          intent={hasLargeMisclosure(solution) ? 'warning' : 'neutral'}
          title={hasLargeMisclosure(solution) ? t('offset.largeMisclosure') : undefined}
          message={t('offset.misclosure', { first, second })}
        />
      )}
      <Row>
        <Figure label={t('offset.accuracy')} value={`≈ ${accuracy.value}`} unit={accuracy.unit} />
        {z === undefined ? (
          <AppText variant="caption" isMuted style={styles.missingZ}>
            {t('offset.missingZ')}
          </AppText>
        ) : (
          <Figure
            label={isEllipsoidal ? t('offset.ellipsoidalZ') : 'Z'}
            value={formatNumber(z, 2)}
            unit="m"
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  missingZ: { flex: 1.4, alignSelf: 'center' },
});
