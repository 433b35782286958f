import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/shared/Figure';
import { Notice } from '@/components/shared/Notice';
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

/** The vertex count and the size of a line or surface, under the self-intersection warning. */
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

  return (
    <>
      {selfIntersection && (
        <Notice intent="warning" title={t('recording.selfIntersection.title')} />
      )}
      <Row>
        <Figure
          isNarrow
          label={t('recording.figures.vertices')}
          value={formatNumber(countShapeVertices(shape))}
        />
        {!isPolygon ? (
          <Figure label={t('recording.figures.length')} {...describeLength(lengthM)} />
        ) : (
          <Figure label={t('recording.figures.area')} {...describeArea(areaM2)} />
        )}
        {children}
        {!children && isPolygon && (
          <Figure label={t('recording.figures.perimeter')} {...describeLength(lengthM)} />
        )}
      </Row>
    </>
  );
}
