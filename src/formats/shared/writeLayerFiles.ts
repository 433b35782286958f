import type { OutputLayer, WriteRequest } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

/** Writes one file for each layer, and returns the paths. */
export async function writeLayerFiles(
  { files, outputDirectory, layers }: WriteRequest,
  extension: string,
  writeLayer: (sink: ByteSink, layer: OutputLayer) => Promise<void>,
): Promise<string[]> {
  const paths: string[] = [];
  for (const layer of layers) {
    const path = `${outputDirectory}/${layer.name}.${extension}`;
    await files.writeFile(path, (sink) => writeLayer(sink, layer));
    paths.push(path);
  }
  return paths;
}
