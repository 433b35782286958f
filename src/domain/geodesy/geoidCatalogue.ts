import type { Bounds } from '@/domain/geometry/types';

export type BundledGeoidId =
  | 'RAF20'
  | 'RAC23'
  | 'RAGTBT2016'
  | 'RALD2016'
  | 'RALS2016'
  | 'RAMG2016'
  | 'RAMART2016'
  | 'GG10_SB'
  | 'GG10_SM'
  | 'GGGUY15'
  | 'RAR07'
  | 'GGM04'
  | 'RASPM2018'
  | 'EGM96';

export interface BundledGeoid {
  /** Also the name that users know the grid by. */
  id: BundledGeoidId;
  verticalDatum: string;
  credit: string;
  /** The territory of the vertical datum. The grids themselves extend further, and overlap. */
  areaOfUse: Bounds;
}

function createIgnGeoid(
  id: BundledGeoidId,
  verticalDatum: string,
  areaOfUse: Bounds,
): BundledGeoid {
  return { id, verticalDatum, areaOfUse, credit: `Source : IGN, grille ${id}` };
}

export const BUNDLED_GEOIDS: BundledGeoid[] = [
  createIgnGeoid('RAF20', 'IGN69', [-5.5, 42, 8.5, 51.5]),
  createIgnGeoid('RAC23', 'IGN78', [8.5, 41.3, 9.7, 43.1]),
  createIgnGeoid('RAGTBT2016', 'IGN88 GTBT', [-61.85, 15.92, -61.15, 16.55]),
  createIgnGeoid('RALD2016', 'IGN2008 LD', [-61.13, 16.26, -60.97, 16.38]),
  createIgnGeoid('RALS2016', 'IGN88 LS', [-61.68, 15.8, -61.52, 15.92]),
  createIgnGeoid('RAMG2016', 'IGN88 MG', [-61.39, 15.8, -61.13, 16.05]),
  createIgnGeoid('RAMART2016', 'IGN87', [-61.29, 14.35, -60.76, 14.93]),
  createIgnGeoid('GG10_SB', 'IGN88 SB', [-62.96, 17.82, -62.73, 17.98]),
  createIgnGeoid('GG10_SM', 'IGN88 SM', [-63.2, 18, -62.92, 18.17]),
  createIgnGeoid('GGGUY15', 'NGG77', [-54.61, 2.11, -51.61, 5.81]),
  createIgnGeoid('RAR07', 'IGN89', [55.16, -21.42, 55.91, -20.81]),
  createIgnGeoid('GGM04', 'SHOM53', [44.98, -13.05, 45.35, -12.61]),
  createIgnGeoid('RASPM2018', 'Danger 1950', [-56.48, 46.69, -56.07, 47.19]),
  {
    id: 'EGM96',
    verticalDatum: 'EGM96',
    credit: 'EGM96: US National Geospatial-Intelligence Agency',
    areaOfUse: [-180, -90, 180, 90],
  },
];

export function findBundledGeoid(geoidId: string): BundledGeoid | null {
  return BUNDLED_GEOIDS.find((geoid) => geoid.id === geoidId) ?? null;
}

/** Returns the label of a Z, such as `IGN69`. The id of an imported grid is its file name. */
export function getVerticalDatumLabel(geoidId: string): string {
  return findBundledGeoid(geoidId)?.verticalDatum ?? geoidId.replace(/\.gtx$/, '');
}
