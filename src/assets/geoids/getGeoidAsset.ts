/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset from a static require. */
import { Asset } from 'expo-asset';

import type { BundledGeoidId } from '@/domain/geodesy/geoidCatalogue';

const MODULE_LOADERS: Record<BundledGeoidId, () => number> = {
  RAF20: () => require('./raf20.geoid'),
  RAC23: () => require('./rac23.geoid'),
  RAGTBT2016: () => require('./ragtbt2016.geoid'),
  RALD2016: () => require('./rald2016.geoid'),
  RALS2016: () => require('./rals2016.geoid'),
  RAMG2016: () => require('./ramg2016.geoid'),
  RAMART2016: () => require('./ramart2016.geoid'),
  GG10_SB: () => require('./gg10_sb.geoid'),
  GG10_SM: () => require('./gg10_sm.geoid'),
  GGGUY15: () => require('./ggguy15.geoid'),
  RAR07: () => require('./rar07.geoid'),
  GGM04: () => require('./ggm04.geoid'),
  RASPM2018: () => require('./raspm2018.geoid'),
  EGM96: () => require('./egm96.geoid'),
};

export function getGeoidAsset(geoidId: BundledGeoidId): Asset {
  return Asset.fromModule(MODULE_LOADERS[geoidId]());
}
