import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Figure } from '@/components/shared/Figure';
import { Row } from '@/components/shared/Row';
import { convertToGeometry, countShapeVertices, type Shape } from '@/domain/features/shape';
import { computeAreaM2, computeLengthM } from '@/domain/geometry/measures';
import { useSelfIntersection } from '@/hooks/recording/useSelfIntersection';
import { useFormatters } from '@/hooks/useFormatters';

interface ShapeFiguresProps {
  shape: Shape;
  crsCode: string;
  /** A last figure. Without it, a surface shows its perimeter. */
  children?: ReactNode;
}

/** The vertex count and the size of a line or surface. A self-intersection replaces the size. */
export function ShapeFigures({ shape, crsCode, children }: ShapeFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { describeArea, describeLength, formatNumber } = useFormatters();
  const selfIntersection = useSelfIntersection(shape);
  const { lengthM, areaM2 } = useMemo(() => {
    const geometry = convertToGeometry(shape);
    return {
      lengthM: computeLengthM(geometry, crsCode),
      areaM2: computeAreaM2(geometry, crsCode),
    };
  }, [shape, crsCode]);
  const isPolygon = shape.geometryType === 'polygon';

  const vertexFigure = (
    <Figure
      isNarrow
      label={t('recording.figures.vertices')}
      value={formatNumber(countShapeVertices(shape))}
    />
  );

  if (selfIntersection) {
    return (
      <Row isSingleLine style={styles.warningRow}>
        {vertexFigure}
        <View role="alert" style={styles.warning}>
          <Badge
            intent="danger"
            icon="alert-outline"
            label={t('recording.selfIntersection.title')}
          />
        </View>
      </Row>
    );
  }
  return (
    <Row>
      {vertexFigure}
      {isPolygon ? (
        <Figure label={t('recording.figures.area')} {...describeArea(areaM2)} />
      ) : (
        <Figure label={t('recording.figures.length')} {...describeLength(lengthM)} />
      )}
      {children}
      {!children && isPolygon && (
        <Figure label={t('recording.figures.perimeter')} {...describeLength(lengthM)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  warningRow: { alignItems: 'center' },
  warning: { flex: 2, alignItems: 'flex-start' },
});
