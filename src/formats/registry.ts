import { geojsonWriter } from './geojson/geojsonWriter';
import { getExtension } from './shared/fileNames';
import type { FormatReader, FormatWriter } from './types';

export const FORMAT_READERS: FormatReader[] = [];

/** In the order of the Export screen. Each id has a text in `formats.descriptions`. */
export const FORMAT_WRITERS = {
  geojson: geojsonWriter,
} satisfies Record<string, FormatWriter>;

export type ExportFormatId = keyof typeof FORMAT_WRITERS;

export function findReader(path: string): FormatReader | undefined {
  const extension = getExtension(path);
  return FORMAT_READERS.find((reader) => reader.extensions.includes(extension));
}
