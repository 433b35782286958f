import { AppError } from '@/domain/errors/AppError';

import { csvReader } from './csv/csvReader';
import { csvWriter } from './csv/csvWriter';
import { dxfReader } from './dxf/dxfReader';
import { dxfWriter } from './dxf/dxfWriter';
import { geojsonReader } from './geojson/geojsonReader';
import { geojsonWriter } from './geojson/geojsonWriter';
import { gpkgReader } from './gpkg/gpkgReader';
import { gpkgWriter } from './gpkg/gpkgWriter';
import { gpxReader } from './gpx/gpxReader';
import { gpxWriter } from './gpx/gpxWriter';
import { jalonReader } from './jalon/jalonReader';
import { kmlReader, kmzReader } from './kml/kmlReader';
import { kmlWriter } from './kml/kmlWriter';
import { getExtension, getFileName } from './shared/fileNames';
import { shpReader } from './shp/shpReader';
import { shpWriter } from './shp/shpWriter';
import type { FormatReader, FormatWriter, OutputCrs } from './types';

const FORMAT_READERS: FormatReader[] = [
  shpReader,
  dxfReader,
  geojsonReader,
  csvReader,
  gpkgReader,
  kmlReader,
  kmzReader,
  gpxReader,
  jalonReader,
];

export const READABLE_FORMAT_NAMES = FORMAT_READERS.map((reader) => reader.name).join(', ');

/** In the order of the Export screen. Each id has a text in `formats.descriptions`. */
export const FORMAT_WRITERS = {
  geojson: geojsonWriter,
  shp: shpWriter,
  dxf: dxfWriter,
  csv: csvWriter,
  gpkg: gpkgWriter,
  kml: kmlWriter,
  gpx: gpxWriter,
} satisfies Record<string, FormatWriter>;

export type ExportFormatId = keyof typeof FORMAT_WRITERS;

export const EXPORT_FORMAT_IDS = Object.keys(FORMAT_WRITERS) as ExportFormatId[];

export function findReader(path: string): FormatReader | undefined {
  const extension = getExtension(path);
  return FORMAT_READERS.find((reader) => reader.extensions.includes(extension));
}

export function createUnsupportedFileError(path: string): AppError {
  return new AppError('import.errors.unsupported', `No reader for path=${path}`, {
    fileName: getFileName(path),
    formats: READABLE_FORMAT_NAMES,
  });
}

export function getReader(path: string): FormatReader {
  const reader = findReader(path);
  if (!reader) throw createUnsupportedFileError(path);
  return reader;
}

/** Returns `requestedCrs` if the format offers it, and its default otherwise. */
export function resolveOutputCrs(writer: FormatWriter, requestedCrs: OutputCrs | null): OutputCrs {
  return writer.crsChoices.find((choice) => choice === requestedCrs) ?? writer.crsChoices[0];
}
