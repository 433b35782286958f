import type { Datum, Ellipsoid } from './types';

export const GRS80_ELLIPSOID: Ellipsoid = {
  name: 'GRS 1980',
  semiMajorAxisM: 6378137,
  inverseFlattening: 298.257222101,
};

/** A realisation of the ITRS, which the app treats as equal to WGS84. */
function createGrs80Datum(
  name: string,
  ogcName: string,
  esriGeographicName: string,
  esriName = esriGeographicName,
): Datum {
  return {
    name,
    ogcName,
    esriName: `D_${esriName}`,
    esriGeographicName: `GCS_${esriGeographicName}`,
    ellipsoid: GRS80_ELLIPSOID,
    primeMeridianDeg: 0,
    shift: { type: 'none' },
  };
}

export const WGS84: Datum = {
  ...createGrs80Datum('WGS 84', 'WGS_1984', 'WGS_1984'),
  ellipsoid: { name: 'WGS 1984', semiMajorAxisM: 6378137, inverseFlattening: 298.257223563 },
};

export const NTF: Datum = {
  name: 'NTF (Paris)',
  ogcName: 'Nouvelle_Triangulation_Francaise_Paris',
  esriName: 'D_NTF',
  esriGeographicName: 'GCS_NTF_Paris',
  ellipsoid: {
    name: 'Clarke 1880 IGN',
    semiMajorAxisM: 6378249.2,
    inverseFlattening: 293.466021293627,
  },
  // 2° 20′ 14.025″
  primeMeridianDeg: 2.337229166667,
  shift: { type: 'ntfGrid' },
};

export const RGF93 = createGrs80Datum('RGF93', 'Reseau_Geodesique_Francais_1993_v1', 'RGF_1993');
export const ETRS89 = createGrs80Datum(
  'ETRS89',
  'European_Terrestrial_Reference_System_1989',
  'ETRS_1989',
);
export const RGAF09 = createGrs80Datum(
  'RGAF09',
  'Reseau_Geodesique_des_Antilles_Francaises_2009',
  'RGAF09',
  'Reseau_Geodesique_des_Antilles_Francaises_2009',
);
export const RGFG95 = createGrs80Datum(
  'RGFG95',
  'Reseau_Geodesique_Francais_Guyane_1995',
  'RGFG_1995',
);
export const RGR92 = createGrs80Datum('RGR92', 'Reseau_Geodesique_de_la_Reunion_1992', 'RGR_1992');
export const RGM04 = createGrs80Datum(
  'RGM04',
  'Reseau_Geodesique_de_Mayotte_2004',
  'RGM_2004',
  'Reseau_Geodesique_de_Mayotte_2004',
);
export const RGSPM06 = createGrs80Datum(
  'RGSPM06',
  'Reseau_Geodesique_de_Saint_Pierre_et_Miquelon_2006',
  'RGSPM_2006',
  'Reseau_Geodesique_de_St_Pierre_et_Miquelon_2006',
);
export const RGNC = createGrs80Datum(
  'RGNC91-93',
  'Reseau_Geodesique_de_Nouvelle_Caledonie_91-93',
  'RGNC_1991-93',
  'Reseau_Geodesique_de_Nouvelle_Caledonie_1991-93',
);
export const RGPF = createGrs80Datum(
  'RGPF',
  'Reseau_Geodesique_de_la_Polynesie_Francaise',
  'RGPF',
  'Reseau_Geodesique_de_la_Polynesie_Francaise',
);
export const RGWF96 = createGrs80Datum(
  'RGWF96',
  'Reseau_Geodesique_de_Wallis_et_Futuna_1996',
  'RGWF96',
  'Reseau_Geodesique_de_Wallis_et_Futuna_1996',
);
