import type { Layer } from '@/domain/layers/types';

export interface BackgroundPreset extends Pick<Layer, 'sourceType' | 'wmsLayer'> {
  /** `backgrounds.presets.<id>` holds its texts. */
  id: 'osm' | 'ignPlan' | 'ignOrthophotos' | 'cadastre';
  tileUrlTemplate: string;
  attribution: string;
}

/** The highest zoom level of every preset. The map enlarges those tiles beyond it. */
export const PRESET_MAX_ZOOM = 19;

function createIgnSource(
  wmsLayer: string,
  format: string,
): Pick<BackgroundPreset, 'wmsLayer' | 'tileUrlTemplate'> {
  const tileUrlTemplate =
    'https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0' +
    `&LAYER=${wmsLayer}&STYLE=normal&FORMAT=${format}` +
    '&TILEMATRIXSET=PM&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}';
  return { wmsLayer, tileUrlTemplate };
}

export const BACKGROUND_PRESETS: BackgroundPreset[] = [
  {
    id: 'osm',
    sourceType: 'osm',
    wmsLayer: null,
    tileUrlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attribution: '© OpenStreetMap contributors',
  },
  {
    id: 'ignPlan',
    sourceType: 'geoportal',
    attribution: '© IGN',
    ...createIgnSource('GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2', 'image/png'),
  },
  {
    id: 'ignOrthophotos',
    sourceType: 'geoportal',
    attribution: '© IGN',
    ...createIgnSource('ORTHOIMAGERY.ORTHOPHOTOS', 'image/jpeg'),
  },
  {
    id: 'cadastre',
    sourceType: 'cadastre',
    attribution: '© IGN, DGFiP',
    ...createIgnSource('CADASTRALPARCELS.PARCELLAIRE_EXPRESS', 'image/png'),
  },
];

export function getPreset(presetId: BackgroundPreset['id']): BackgroundPreset {
  const preset = BACKGROUND_PRESETS.find(({ id }) => id === presetId);
  if (!preset) {
    throw new RangeError(`No background preset has presetId=${presetId}`);
  }
  return preset;
}

export function findPreset({ sourceType, wmsLayer }: Layer): BackgroundPreset | undefined {
  return BACKGROUND_PRESETS.find(
    (preset) => preset.sourceType === sourceType && preset.wmsLayer === wmsLayer,
  );
}
