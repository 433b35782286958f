import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns an empty directory that is deleted after the last test of the file. */
export function createSuiteDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'jalon-native-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
