// Picks one file as the Import screens do, and prints the refusal that the user reads.
import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodePlatform } from '@dev/fakes/createNodePlatform';

import { describeError } from '@/i18n/describeError';
import { previewFile } from '@/services/import/previewFile';
import { stageFiles } from '@/services/import/stageFiles';
import { stageRaster } from '@/services/rasters/stageRaster';
import { createServiceContext, type ServiceContext } from '@/services/ServiceContext';

async function previewPickedFile(context: ServiceContext, path: string) {
  const pickedFiles = [
    { name: basename(path), sizeBytes: statSync(path).size, uri: pathToFileURL(path).href },
  ];
  if (path.endsWith('.tif')) {
    return stageRaster(context, pickedFiles);
  }
  const { paths } = await stageFiles(context, pickedFiles);
  return previewFile(context, { path: paths[0], options: {} });
}

async function printRefusal({ rootDirectory, path, freeBytes }) {
  const platform = createNodePlatform(rootDirectory);
  platform.files.getFreeBytes = async () => freeBytes;
  const context = await createServiceContext(platform);
  // `resourceUsage().maxRSS` would include the memory of the parent process before `exec`.
  let peakMemoryBytes = 0;
  const sampleMemory = () =>
    (peakMemoryBytes = Math.max(peakMemoryBytes, process.memoryUsage.rss()));
  setInterval(sampleMemory, 10).unref();
  const startTimeMs = performance.now();
  const message = await previewPickedFile(context, path).then(
    () => null,
    (error) => describeError(context.i18n.t, error),
  );
  sampleMemory();
  const durationMs = Math.round(performance.now() - startTimeMs);
  process.stdout.write(JSON.stringify({ message, durationMs, peakMemoryBytes }));
}

void printRefusal(JSON.parse(process.argv[2]));
