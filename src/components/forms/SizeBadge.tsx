import type { ReactElement } from 'react';

import { Badge } from '@/components/shared/Badge';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { computeAreaM2, computeLengthM } from '@/domain/geometry/measures';
import type { Geometry } from '@/domain/geometry/types';
import { useFormatters } from '@/hooks/useFormatters';

interface SizeBadgeProps {
  geometry: Geometry;
  crsCode: string;
}

/** The length of a line or the area of a surface. */
export function SizeBadge({ geometry, crsCode }: SizeBadgeProps): ReactElement | null {
  const { formatArea, formatLength } = useFormatters();
  switch (getGeometryType(geometry)) {
    case 'point':
      return null;
    case 'line':
      return <Badge label={formatLength(computeLengthM(geometry, crsCode))} />;
    case 'polygon': {
      const areaM2 = computeAreaM2(geometry, crsCode);
      return areaM2 === null ? null : <Badge label={formatArea(areaM2)} />;
    }
  }
}
