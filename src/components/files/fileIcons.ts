import type { IconName } from '@/components/shared/Icon';

const ICON_BY_EXTENSION: Record<string, IconName> = {
  csv: 'table-large',
  dxf: 'file-cad',
  geojson: 'code-json',
  gpkg: 'database-outline',
  gpx: 'map-marker-path',
  jalon: 'archive-outline',
  json: 'code-json',
  kml: 'earth',
  kmz: 'earth',
  shp: 'vector-polygon',
  zip: 'folder-zip-outline',
};

export function getFileIcon(extension: string): IconName {
  return ICON_BY_EXTENSION[extension] ?? 'file-outline';
}
