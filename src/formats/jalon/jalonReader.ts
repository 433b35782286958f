import { z } from 'zod';

import { geojsonReader } from '@/formats/geojson/geojsonReader';
import type { FormatReader, SourceLayer } from '@/formats/types';
import { extractZip } from '@/formats/zip/extractZip';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';

import { ARCHIVE_EXTENSION, getFeaturesEntryName } from './archiveLayout';
import { baseNameSchema, readManifest } from './readManifest';

const layerListSchema = z.object({
  layers: z.array(z.object({ name: z.string(), color: z.string(), baseName: baseNameSchema })),
});

/** Reads the saved features of a project archive, for use as a background in another project. */
export const jalonReader: FormatReader = {
  name: 'Jalon',
  extensions: [ARCHIVE_EXTENSION],
  maxSizeBytes: null,
  async read(request) {
    const { files, path } = request;
    const outputDirectory = `${path}.unpacked`;
    try {
      const { layers } = await readManifest(files, path, outputDirectory, layerListSchema);
      for (const [layerIndex, { name, color, baseName }] of layers.entries()) {
        const layer: SourceLayer = { name, color, declaredCrs: WGS84_CRS_CODE };
        // A background layer has no entry.
        const {
          extractedNames: [entryName],
        } = await extractZip(files, path, outputDirectory, {
          isEntryIncluded: (candidateName) =>
            candidateName === getFeaturesEntryName(baseName, 'saved'),
          onProgress: () => request.onBatch(layer, [], layerIndex / layers.length),
        });
        if (entryName !== undefined) {
          await geojsonReader.read({
            ...request,
            path: `${outputDirectory}/${entryName}`,
            onBatch: (_fileLayer, features, fraction) =>
              request.onBatch(layer, features, (layerIndex + fraction) / layers.length),
          });
        }
      }
      return {};
    } finally {
      await files.deleteEntry(outputDirectory);
    }
  },
};
