import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? '';
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(delimiter)
      .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
      .find((path) => existsSync(path));
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its executable');
  }
  return chromiumPath;
}
