import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Third-party data, which is read in place and never committed. */
export const DATA_DIRECTORY = resolve(process.env.CONFORMANCE_DATA_DIRECTORY ?? '../shared/data');

export function resolveDataPath(relativePath: string): string {
  return join(DATA_DIRECTORY, relativePath);
}

export function readDataBytes(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(resolveDataPath(relativePath)));
}

export function readDataText(relativePath: string): string {
  return readFileSync(resolveDataPath(relativePath), 'utf8');
}

/** Searches the subdirectories too. The sorted paths are relative to `DATA_DIRECTORY`. */
export function listDataFiles(relativeDirectory: string, pathPattern: RegExp): string[] {
  return readdirSync(resolveDataPath(relativeDirectory), { recursive: true, encoding: 'utf8' })
    .map((path) => join(relativeDirectory, path))
    .filter((path) => pathPattern.test(path))
    .sort();
}
