import type { FieldDefinition } from '@/domain/forms/types';
import { pickLayerColor } from '@/domain/layers/layerColors';
import type { Layer } from '@/domain/layers/types';

import type { LegendEntry, Symbology } from './types';

export const FILL_OPACITY = 0.25;

/** In line widths. */
export const DASH_PATTERNS = { dashed: [2.5, 2], dotted: [0.1, 2] };

/** For a value that is not an option of the colour field. No option gets this grey. */
export const OTHER_VALUES_COLOR = '#9AA5AB';

/** Imported drawings are dense, so their default symbols are finer. */
export function getSymbology({ kind, symbology }: Pick<Layer, 'kind' | 'symbology'>): Symbology {
  const isImported = kind === 'imported';
  return {
    pointSymbol: isImported ? 'dot' : 'circle',
    lineWidthPt: isImported ? 1.5 : 3.5,
    lineDash: 'solid',
    colorFieldKey: null,
    labelFieldKey: null,
    ...symbology,
  };
}

export function createLegend(
  fields: FieldDefinition[],
  colorFieldKey: string | null,
): LegendEntry[] {
  const options = fields.find((field) => field.key === colorFieldKey)?.options ?? [];
  const legend: LegendEntry[] = [];
  for (const option of new Set(options)) {
    legend.push({ option, color: pickLayerColor(legend.map((entry) => entry.color)) });
  }
  return legend;
}
