import { parseArgs } from 'node:util';

import { AppError } from '@/domain/errors/AppError';
import { createI18n } from '@/i18n/createI18n';
import { describeError } from '@/i18n/describeError';

import { convertFile } from './convertFile';

const USAGE = 'Usage: npm run -s convert -- INPUT OUTPUT --crs EPSG:2154 [--source-crs EPSG:n]';

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { crs: { type: 'string' }, 'source-crs': { type: 'string' } },
  });
  const [inputPath, outputPath] = positionals;
  if (!inputPath || !outputPath || positionals.length > 2 || !values.crs) {
    throw new Error(USAGE);
  }
  const sourceCrs = values['source-crs'];
  await convertFile({ inputPath, outputPath, crs: values.crs, sourceCrs, onWarning: console.warn });
}

runCommand().catch((error: Error) => {
  console.error(
    error instanceof AppError ? describeError(createI18n('en').t, error) : error.message,
  );
  process.exitCode = 1;
});
