import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import type { Vertex } from '@/domain/features/types';
import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { LineEnd } from '@/domain/recording/draft';
import { useFreshPosition } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';

interface ContinueLineSheetProps {
  vertices: Vertex[];
  onSelect: (end: LineEnd) => void;
  onClose: () => void;
}

const LINE_ENDS = [
  { end: 'start', vertexIndex: 0, icon: 'ray-start' },
  { end: 'end', vertexIndex: -1, icon: 'ray-end' },
] as const;

export function ContinueLineSheet({
  vertices,
  onSelect,
  onClose,
}: ContinueLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const position = useFreshPosition()?.coordinate ?? null;

  function describeDistance(vertex: Vertex | undefined): string | undefined {
    if (!vertex || !position) {
      return undefined;
    }
    const { distanceM } = solveGeodesicInverse(position, vertex.coordinate);
    return t('editing.continueLine.distance', { distance: formatLength(distanceM, 1) });
  }

  return (
    <Sheet title={t('editing.continueLine.title')} onClose={onClose}>
      <ListCard>
        {LINE_ENDS.map(({ end, vertexIndex, icon }) => (
          <ListRow
            key={end}
            icon={icon}
            title={t(`editing.continueLine.${end}`)}
            subtitle={describeDistance(vertices.at(vertexIndex))}
            control="chevron"
            onPress={() => onSelect(end)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
