import { execFileSync } from 'node:child_process';

import type { FeatureCollection } from 'geojson';

const MAX_OUTPUT_BYTES = 512 * 1024 * 1024;

/** Returns the standard output of a GDAL or PROJ program. Throws when its exit code is not 0. */
export function runTool(command: string, commandArguments: string[], input?: string): string {
  return execFileSync(command, commandArguments, {
    input,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** Runs `script` with the system's Python, for which apt installs ezdxf and osgeo. */
export function runPython(script: string, scriptArguments: string[] = []): string {
  return runTool(process.env.PYTHON_PATH ?? '/usr/bin/python3', ['-c', script, ...scriptArguments]);
}

/** `ogr2ogrArguments` may hold a layer name, or options such as `['-t_srs', 'EPSG:2154']`. */
export function readFeaturesWithGdal(
  absolutePath: string,
  ogr2ogrArguments: string[] = [],
): FeatureCollection {
  const output = runTool('ogr2ogr', [
    '-f',
    'GeoJSON',
    '/vsistdout/',
    absolutePath,
    ...ogr2ogrArguments,
  ]);
  return JSON.parse(output) as FeatureCollection;
}
