import type { ComponentType } from 'react';

import type { Layer } from '@/domain/layers/types';
import type { Project } from '@/domain/projects/types';

/** The props of every part of the Map screen. */
export interface MapPartProps {
  project: Project;
  layers: Layer[];
}

export interface MapTool {
  /** A `Panel`, under the map or beside it. Android Back closes the tool, unless it handles Back. */
  Panel: ComponentType<MapPartProps>;
  /** Mounted inside the map: `MapOverlay` and `MapDragHandle` only. */
  Overlay?: ComponentType<MapPartProps>;
  /** Views over the map, such as `MapCrosshair`. */
  Foreground?: ComponentType<MapPartProps>;
  /** Set for a tool that only inspects: it hides the status bar, and a press selects again. */
  isInspector?: boolean;
}
