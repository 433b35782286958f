import { COMMA_DIALECT } from '@/formats/csv/csvText';
import type { CsvDialect } from '@/formats/csv/types';
import type { Notice } from '@/formats/notices';
import type { ExportFormatId } from '@/formats/registry';
import type { OutputCrs, OutputLayer } from '@/formats/types';

export interface FormatSettings {
  formatId: ExportFormatId;
  /** `null`, or a choice that the format does not offer, gives the default of the format. */
  outputCrs: OutputCrs | null;
  csvDialect: CsvDialect;
  /** Writes one table with a `layer` column, in the formats that can. */
  mergesLayers: boolean;
}

export interface ExportSettings extends FormatSettings {
  includesMedia: boolean;
  includesVertexTable: boolean;
  /** Network Z = ground Z − depth. */
  zLevel: 'ground' | 'network';
}

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = {
  formatId: 'geojson',
  outputCrs: null,
  csvDialect: COMMA_DIALECT,
  mergesLayers: true,
  includesMedia: true,
  includesVertexTable: false,
  zLevel: 'ground',
};

/** Features to export, in WGS84, from the features table or elsewhere. `name` may be any text. */
export interface ExportSource extends OutputLayer {
  featureCount: number;
}

/** A file that goes into the archive as it is. */
export interface Attachment {
  entryName: string;
  path: string;
  sizeBytes: number;
}

export interface ExportResult {
  /** Valid until the app restarts. */
  path: string;
  mimeType: string;
  sizeBytes: number;
  crsCode: string;
  layerCount: number;
  featureCount: number;
  mediaCount: number;
  losses: Notice[];
}
