import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createBaseStyle } from '@/domain/map/baseStyle';

import {
  createFeatureLayers,
  createHaloLayers,
  createIdFilter,
  createLabelLayer,
  type StyledLayer,
} from './styleLayers';
import { LINE_DASHES, POINT_SYMBOLS } from './types';

const LEGEND = [
  { option: 'Valve', color: '#219DBB' },
  { option: 'Hydrant', color: '#F27A1A' },
];

const cases = [
  ...POINT_SYMBOLS.map((pointSymbol) => ({
    geometryType: 'point' as const,
    symbology: { pointSymbol },
    legend: LEGEND,
    featureIds: [1, 2],
  })),
  ...LINE_DASHES.map((lineDash) => ({
    geometryType: 'line' as const,
    symbology: { lineDash },
    legend: [],
    featureIds: [],
  })),
];

test.each(cases)(
  'passes the style specification with $symbology',
  ({ geometryType, symbology, legend, featureIds }) => {
    const layer: StyledLayer = {
      kind: 'capture',
      color: '#219DBB',
      opacity: 0.8,
      geometryType,
      symbology,
    };
    const filter = createIdFilter(featureIds, 'exclude');
    const styleLayers = [
      ...createHaloLayers(filter),
      ...createFeatureLayers(layer, legend, filter),
      createLabelLayer(layer, filter),
    ];

    const errors = validateStyleMin({
      version: 8,
      glyphs: 'file:///glyphs/{fontstack}/{range}.pbf',
      sources: { features: { type: 'geojson', data: 'file:///features.geojson' } },
      layers: [
        ...createBaseStyle('#FFFFFF').layers,
        ...styleLayers.map((styleLayer) => ({ ...styleLayer, source: 'features' })),
      ],
    });

    expect(errors).toEqual([]);
  },
);
