import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {
  type BoundsCheck,
  checkBoundsInCrs,
  type LocationHints,
  suggestCrsForBounds,
} from '@/domain/geodesy/crsSuggestions';
import { computeBounds } from '@/domain/geometry/coordinates';
import type { Bounds } from '@/domain/geometry/types';

import { chooseCrsCode } from './layerCrs';
import type { ImportChoices, LayerPreview } from './types';

export interface Placement {
  /** `null` until the user answers, when a layer declares no usable CRS. */
  crsCode: string | null;
  isCrsDeclared: boolean;
  declaredCrsError: unknown;
  suggestedCrsCodes: string[];
  boundsCheck: BoundsCheck;
}

function applyChoices(bounds: Bounds, { swapsAxes, metresPerUnit }: ImportChoices): Bounds {
  const [minX, minY, maxX, maxY] = bounds.map((value) => value * metresPerUnit) as Bounds;
  return swapsAxes ? [minY, minX, maxY, maxX] : [minX, minY, maxX, maxY];
}

/** Returns the bounds of a median feature, which a stray point at 0, 0 does not affect. */
function getTypicalBounds(layer: LayerPreview): Bounds {
  const sampleBounds = layer.sampleFeatures.map((feature) => computeBounds(feature.geometry));
  const sortedBounds = sortBy(sampleBounds, (bounds) => bounds[0] + bounds[1]);
  return sortedBounds[Math.floor(sortedBounds.length / 2)] ?? layer.bounds;
}

/** Tells where the layers of a preview would land with `choices`. Returns `null` without layers. */
export function checkPlacement(
  layers: LayerPreview[],
  choices: ImportChoices,
  hints: LocationHints,
): Placement | null {
  // The question is about the largest layer that declares no CRS, or else the largest layer.
  const [mainLayer] = sortBy(layers, [
    (layer) => layer.declaredCrsCode !== null,
    (layer) => -layer.featureCount,
  ]);
  if (!mainLayer) return null;

  const boundsChecks = layers.flatMap((layer) => {
    const crsCode = chooseCrsCode(layer.declaredCrsCode, choices);
    if (crsCode === null) return [];
    return [getTypicalBounds(layer), layer.bounds].map((bounds) =>
      checkBoundsInCrs(applyChoices(bounds, choices), crsCode, hints),
    );
  });
  const suggestCrs = (swapsAxes: boolean): string[] =>
    suggestCrsForBounds(
      applyChoices(getTypicalBounds(mainLayer), { ...choices, swapsAxes }),
      hints,
    );

  return {
    crsCode: chooseCrsCode(mainLayer.declaredCrsCode, choices),
    isCrsDeclared: mainLayer.declaredCrsCode !== null,
    declaredCrsError: mainLayer.declaredCrsError,
    suggestedCrsCodes: uniq([...suggestCrs(choices.swapsAxes), ...suggestCrs(!choices.swapsAxes)]),
    boundsCheck: boundsChecks.find((check) => check !== 'inside') ?? 'inside',
  };
}
