import { buildCenterTileUrl, formatAttribution } from './onlineSources';
import { BACKGROUND_PRESETS } from './presets';

test('finds the tile under the centre of the map', () => {
  const url = buildCenterTileUrl(
    { urlTemplate: '{z}/{x}/{y}', maxZoom: 19 },
    { center: [2.35, 48.85], zoom: 9 },
  );

  expect(url).toBe('10/518/352');
});

test('credits each provider of a visible background once', () => {
  const layers = BACKGROUND_PRESETS.map((preset) => ({
    ...preset,
    visible: preset.id !== 'cadastre',
  }));

  expect(formatAttribution(layers)).toBe('© OpenStreetMap contributors · © IGN');
});
