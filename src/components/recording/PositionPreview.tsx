import type { ReactElement } from 'react';

import type { Vertex } from '@/domain/features/types';
import { useFreshPosition } from '@/hooks/position/usePosition';

import { PreviewOverlay } from './PreviewOverlay';

interface PositionPreviewProps {
  neighbors: Vertex[];
}

export function PositionPreview({ neighbors }: PositionPreviewProps): ReactElement {
  const liveEnd = useFreshPosition()?.coordinate ?? null;
  return <PreviewOverlay id="position-preview" liveEnd={liveEnd} neighbors={neighbors} />;
}
