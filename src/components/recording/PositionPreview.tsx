import type { ReactElement } from 'react';

import type { Vertex } from '@/domain/features/types';
import { useLivePosition } from '@/hooks/recording/useLivePosition';

import { PreviewOverlay } from './PreviewOverlay';

interface PositionPreviewProps {
  neighbors: Vertex[];
}

export function PositionPreview({ neighbors }: PositionPreviewProps): ReactElement {
  const liveEnd = useLivePosition();
  return <PreviewOverlay id="position-preview" liveEnd={liveEnd} neighbors={neighbors} />;
}
