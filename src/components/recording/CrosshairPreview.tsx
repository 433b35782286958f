import type { ReactElement } from 'react';

import type { Vertex } from '@/domain/features/types';
import { useCrosshairVertex } from '@/hooks/recording/useAiming';

import { PreviewOverlay } from './PreviewOverlay';

interface CrosshairPreviewProps {
  projectId: string;
  neighbors: Vertex[];
}

export function CrosshairPreview({ projectId, neighbors }: CrosshairPreviewProps): ReactElement {
  const vertex = useCrosshairVertex(projectId);
  return (
    <PreviewOverlay
      id="crosshair-preview"
      liveEnd={vertex?.coordinate ?? null}
      neighbors={neighbors}
      isSnapped={vertex?.origin === 'snapped'}
    />
  );
}
