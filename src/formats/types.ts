import type { AttributeColumn, Attributes } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import type { FileStore } from '@/platform/files';
import type { SqlEngine } from '@/platform/sql';

import type { CsvColumnMapping, CsvDialect, CsvLayout } from './csv/types';
import type { NoticeLog } from './notices';

export interface FileFeature {
  /** In the coordinates of the file, with the easting or the longitude first. */
  geometry: Geometry;
  /** Keyed by column name. A missing key means `null`. */
  attributes: Attributes;
  /** `#RRGGBB`, when the feature does not take the colour of its layer. */
  color?: string | null;
  /** For a logged track, the ISO 8601 time of each vertex, grouped by path. */
  vertexTimes?: string[][];
}

/** A reader passes the same object with every batch of a layer. */
export interface SourceLayer {
  name: string;
  /** An identifier such as `EPSG:2154`, WKT or a PROJ string. `null` makes the preview ask. */
  declaredCrs: string | null;
  /** Without it, the import derives the columns from the attribute values. */
  columns?: AttributeColumn[];
  color?: string;
}

/** The user's answers to `ReadQuestions`. */
export interface ReadOptions {
  csvMapping?: CsvColumnMapping;
}

/** What the preview shows for the user to confirm. */
export interface ReadQuestions {
  csvLayout?: CsvLayout;
  /** A length unit other than metres. The import rescales only if the user confirms the unit. */
  declaredUnit?: { symbol: string; metresPerUnit: number };
}

export interface ReadRequest {
  files: FileStore;
  sql: SqlEngine;
  /** A temporary copy under the user's file name. Its sidecar files are in the same directory. */
  path: string;
  options: ReadOptions;
  /** Receives whatever the reader skips. */
  warnings: NoticeLog;
  /**
   * Yields to the event loop, so call it at least every 500 features, with an empty batch if need
   * be. Layers may interleave. `fraction` is the progress through the file, from 0 to 1.
   */
  onBatch(layer: SourceLayer, features: FileFeature[], fraction: number): Promise<void>;
}

export interface FormatReader {
  /** The name that users know, such as `SHP`. */
  name: string;
  /** Lower case, without the dot. */
  extensions: string[];
  /** `null` for no limit. */
  maxSizeBytes: number | null;
  /** For a text format: matches once in each feature, so that they are counted without parsing. */
  featurePattern?: RegExp;
  /** Emits only geometries that satisfy `normalizeGeometry`, and throws `AppError` on a bad file. */
  read(request: ReadRequest): Promise<ReadQuestions>;
}

export interface OutputLayer {
  /** Unique within the export, and valid as a file name. */
  name: string;
  color: string;
  /** Every type that occurs among the features. */
  geometryTypes: Geometry['type'][];
  columns: AttributeColumn[];
  /** The column that names a feature, for formats that have labels. */
  labelColumnName: string | null;
  /** Each call starts again from the first feature. Progress and cancellation happen inside. */
  visitBatches(visitBatch: (features: FileFeature[]) => Promise<void>): Promise<void>;
}

export interface WriteOptions {
  csvDialect: CsvDialect;
}

export interface WriteRequest {
  files: FileStore;
  sql: SqlEngine;
  outputDirectory: string;
  /** The file name without extension, for a format that holds every layer in one file. */
  baseName: string;
  layers: OutputLayer[];
  /** The CRS that the coordinates of `layers` are in. */
  crsCode: string;
  options: WriteOptions;
  /** True when the export zips the output with photos. */
  hasAttachments?: boolean;
  /** Receives whatever the format cannot hold. */
  losses: NoticeLog;
  /** Yields to the event loop and throws on cancellation. Await it in long work of the writer. */
  onChunk: () => Promise<void>;
}

export type OutputCrs = 'project' | 'wgs84';

export interface FormatWriter {
  name: string;
  /** Lower case, without the dot. */
  extension: string;
  mimeType: string;
  /** Replaces `.zip` when the export needs an archive. */
  archiveType?: { extension: string; mimeType: string };
  /** The default comes first. */
  crsChoices: [OutputCrs, ...OutputCrs[]];
  /** True when a file holds one table of any geometry types, into which layers can be merged. */
  canMergeLayers: boolean;
  /** Returns the paths of the files that it wrote. The export zips them if there are several. */
  write(request: WriteRequest): Promise<string[]>;
}
