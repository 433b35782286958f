import { existsSync } from 'node:fs';

import { run as runJest } from 'jest';

import { DATA_DIRECTORY } from './conformanceData';

if (existsSync(DATA_DIRECTORY)) {
  void runJest(['--config', 'tests/conformance/jest.config.js', ...process.argv.slice(2)]);
} else {
  console.warn(
    `Conformance tests skipped: CONFORMANCE_DATA_DIRECTORY=${DATA_DIRECTORY} does not exist`,
  );
}
