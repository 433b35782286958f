import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const REPOSITORY_DIRECTORY = join(__dirname, '../../..');
const PROGRAM_TIMEOUT_MS = 120_000;

/** Bundles a program of this directory. Returns a function that runs it in a child process. */
export function bundleProgram(fileName: string, nodeOptions: string[] = []) {
  const bundlePath = join(REPOSITORY_DIRECTORY, 'build/faults', `${fileName}.cjs`);
  buildSync({
    entryPoints: [join(__dirname, fileName)],
    outfile: bundlePath,
    bundle: true,
    minifyWhitespace: true,
    platform: 'node',
    external: ['better-sqlite3'],
    // The Node platform finds the geoid grids relative to its source directory.
    define: { __dirname: JSON.stringify(join(REPOSITORY_DIRECTORY, 'dev/fakes')) },
  });
  return (parameters: object) =>
    spawnSync(process.execPath, [...nodeOptions, bundlePath, JSON.stringify(parameters)], {
      encoding: 'utf8',
      timeout: PROGRAM_TIMEOUT_MS,
    });
}
