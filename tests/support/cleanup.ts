import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type CleanupTask = () => unknown;

const cleanupTasks: CleanupTask[] = [];

afterEach(async () => {
  for (const cleanupTask of cleanupTasks.splice(0).reverse()) {
    await cleanupTask();
  }
});

/** Runs `cleanupTask` after the current test, before the tasks that were registered earlier. */
export function registerCleanup(cleanupTask: CleanupTask): void {
  cleanupTasks.push(cleanupTask);
}

/** Returns an empty directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'jalon-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
