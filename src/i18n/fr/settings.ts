import type { settingsTexts as englishTexts } from '@/i18n/en/settings';

export const settingsTexts: typeof englishTexts = {
  precisionPresets: {
    phone: 'Téléphone',
    subMetre: 'Submétrique',
    rtk: 'RTK',
  },
  recording: {
    title: 'Levé',
    sound: 'Alertes sonores',
    soundHint: 'Au franchissement du seuil de précision et à chaque mesure',
    precision: 'Filtre de précision par défaut',
    precisionHint: 'Seuil des nouveaux projets. Les positions moins précises ne sont pas levées.',
  },
  units: {
    title: 'Unités',
    hint: 'Les coordonnées et les exports gardent l’unité du système de coordonnées.',
    lengths: 'Longueurs et surfaces',
    metres: 'Mètres',
    feet: 'Pieds',
    angles: 'Angles',
    degrees: 'Degrés',
    grads: 'Grades',
  },
  background: {
    title: 'Fond de carte',
    hint: 'Fond des nouveaux projets. Ceux d’un projet se changent dans Couches.',
    selected: 'Par défaut',
  },
  language: { title: 'Langue', device: 'Auto' },
  about: {
    title: 'À propos de Jalon',
    hint: 'Version, sources des données et licences',
    version: 'Version {{version}}',
    privacy:
      'Jalon n’a ni compte ni serveur. Vos levés restent sur cet appareil tant que vous ne les exportez pas.',
    credits: 'Sources des données',
  },
  credits: {
    osm: { title: 'OpenStreetMap', text: '© les contributeurs d’OpenStreetMap, licence ODbL.' },
    ignMaps: {
      title: 'Plan IGN, orthophotos et cadastre',
      text: 'Source : IGN, et DGFiP pour le cadastre. Licence Ouverte (Etalab).',
    },
    ignGrids: {
      title: 'Grilles de conversion françaises',
      text: 'Source : IGN, grilles RAF20, RAC23, RAGTBT2016, RALD2016, RALS2016, RAMG2016, RAMART2016, RAR07, RASPM2018, GG10, GGGUY15, GGM04, NTF_R93. Licence Ouverte (Etalab).',
    },
    egm96: {
      title: 'Géoïde EGM96',
      text: 'National Geospatial-Intelligence Agency (États-Unis), domaine public.',
    },
    epsg: {
      title: 'Systèmes de coordonnées',
      text: 'Issus du registre EPSG, propriété de l’IOGP.',
    },
    wmm: {
      title: 'Déclinaison magnétique',
      text: 'WMM2025, NOAA NCEI et British Geological Survey, domaine public.',
    },
    software: {
      title: 'Logiciels et polices',
      text: 'MapLibre et OpenJPEG (BSD), Proj4js (MIT), SQLite (domaine public), Roboto (Open Font License), Roboto Slab et Material Design Icons (Apache 2.0).',
    },
  },
};
