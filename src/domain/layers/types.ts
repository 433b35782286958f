import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { WmsSettings } from '@/domain/backgrounds/types';
import type { AttributeColumn } from '@/domain/features/types';
import type { GeometryType } from '@/domain/geometry/types';
import type { RasterSummary } from '@/domain/rasters/types';
import type { Symbology } from '@/domain/symbology/types';

export const LAYER_KINDS = ['capture', 'imported', 'background'] as const;

export type LayerKind = (typeof LAYER_KINDS)[number];

export const LAYER_SOURCE_TYPES = [
  'osm',
  'geoportal',
  'cadastre',
  'wms',
  'raster',
  'vector',
] as const;

export type LayerSourceType = (typeof LAYER_SOURCE_TYPES)[number];

export interface Layer {
  id: string;
  projectId: string;
  name: string;
  kind: LayerKind;
  /** `null` for a background, and for an imported layer that mixes geometry types. */
  geometryType: GeometryType | null;
  templateId: string | null;
  sourceType: LayerSourceType | null;
  /** A service URL, a raster's file name in the layer directory, or an imported file name. */
  sourceUri: string | null;
  wmsLayer: string | null;
  visible: boolean;
  /** Within a kind, a higher order draws on top. Capture layers draw above imported layers. */
  order: number;
  opacity: number;
  color: string;
  editable: boolean;
  /** The columns of the imported file, in file order. Empty for other layers. */
  columns: AttributeColumn[];
  /** The values that differ from the defaults. */
  symbology: Partial<Symbology> | null;
  wmsSettings: WmsSettings | null;
  rasterSummary: RasterSummary | null;
  accuracyClassSettings: AccuracyClassSettings | null;
}
