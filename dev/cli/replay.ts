import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { identifyCrs } from '@/domain/geodesy/identifyCrs';

import { replayCapture } from './replayCapture';

const USAGE =
  'Usage: npm run -s replay -- CAPTURE --crs EPSG:2154 [--geoid RAF20] [--antenna-height-m 2]';

async function printReplay(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      crs: { type: 'string' },
      geoid: { type: 'string' },
      'antenna-height-m': { type: 'string', default: '0' },
    },
  });
  const [capturePath] = positionals;
  const antennaHeightM = Number(values['antenna-height-m']);
  if (!capturePath || positionals.length > 1 || !values.crs || !Number.isFinite(antennaHeightM)) {
    throw new Error(USAGE);
  }
  const epochs = await replayCapture(await readFile(capturePath), {
    crsCode: identifyCrs(values.crs).code,
    geoidId: values.geoid ?? null,
    antennaHeightM,
  });
  if (epochs.length === 0) {
    throw new Error(
      `capturePath=${capturePath} has no GGA sentence with a fix and a valid checksum`,
    );
  }
  epochs.forEach((epoch) => console.log(JSON.stringify(epoch)));
}

printReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
