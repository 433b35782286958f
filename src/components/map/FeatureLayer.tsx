import { memo, type ReactNode, useEffect } from 'react';

import { getLineColoringSettings } from '@/domain/accuracyClass/classSections';
import type { Layer } from '@/domain/layers/types';
import type { SourceData } from '@/domain/map/types';
import {
  createFeatureLayers,
  createHaloLayers,
  createIdFilter,
  createLabelLayer,
} from '@/domain/symbology/styleLayers';
import { createLegend, getSymbology } from '@/domain/symbology/symbology';
import { useSymbologyFieldsQuery } from '@/hooks/layers/useLayerQueries';
import { useMapState } from '@/hooks/map/useMap';
import { useAreGlyphsInstalled, useLayerSources } from '@/hooks/map/useMapQueries';
import { useNotifications } from '@/hooks/useNotifications';

import { MapSource } from './MapSource';

interface FeatureLayerProps {
  layer: Layer;
  slot: number;
}

export const FeatureLayer = memo(function FeatureLayer({
  layer,
  slot,
}: FeatureLayerProps): ReactNode {
  const { showError } = useNotifications();
  const { sources, error } = useLayerSources(layer);
  const fields = useSymbologyFieldsQuery(layer).data;
  const areGlyphsInstalled = useAreGlyphsInstalled();
  const matchedIds = useMapState(({ matches }) =>
    matches?.layerId === layer.id ? matches.featureIds : null,
  );

  useEffect(() => {
    if (error) {
      showError(error);
    }
  }, [error, showError]);

  if (!sources) {
    return null;
  }
  const { colorFieldKey, labelFieldKey, lineDash, pointSymbol } = getSymbology(layer);
  // Class colours arrive as the features' own colours, which a legend would override.
  const legend = getLineColoringSettings(layer) ? [] : createLegend(fields ?? [], colorFieldKey);

  function renderSource(name: string, data: SourceData, hiddenIds: number[]): ReactNode {
    const isShown = createIdFilter(hiddenIds, 'exclude');
    const haloLayers = createHaloLayers([
      'all',
      isShown,
      createIdFilter(matchedIds ?? [], 'include'),
    ]);
    return (
      <>
        <MapSource
          // The phone keeps a paint property that is no longer set, and adds a new style layer
          // on top, so a new dash or symbol needs a new id.
          id={`${layer.id}-${name}-${lineDash}-${pointSymbol}`}
          slot={slot}
          data={data}
          layers={[...haloLayers, ...createFeatureLayers(layer, legend, isShown)]}
        />
        {/* A missing glyph blanks its whole tile, so labels have a source of their own. */}
        {labelFieldKey !== null && areGlyphsInstalled && (
          <MapSource
            id={`${layer.id}-${name}-labels`}
            slot="labels"
            data={data}
            layers={[createLabelLayer(layer, isShown)]}
          />
        )}
      </>
    );
  }

  return (
    <>
      {sources.fileUri !== null &&
        renderSource('file', { type: 'geojsonFile', uri: sources.fileUri }, sources.outdatedIds)}
      {renderSource('inline', { type: 'geojson', text: sources.inlineText }, [])}
    </>
  );
});
