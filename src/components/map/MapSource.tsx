import type { ReactElement } from 'react';

import type { SourceDescription } from '@/domain/map/types';
import { useMapViews } from '@/hooks/map/useMap';

/** Draws one source and its style layers. A new `id` mounts a new source. */
export function MapSource(description: SourceDescription): ReactElement {
  const { Source } = useMapViews();
  return <Source key={description.id} {...description} />;
}
