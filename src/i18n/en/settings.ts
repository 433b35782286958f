export const settingsTexts = {
  precisionPresets: {
    phone: 'Phone',
    subMetre: 'Sub-metre',
    rtk: 'RTK',
  },
  recording: {
    title: 'Recording',
    sound: 'Sound alerts',
    soundHint: 'When accuracy crosses the threshold, and for each measurement',
    precision: 'Default precision filter',
    precisionHint:
      'New projects start with this threshold. Less accurate positions are not recorded.',
  },
  units: {
    title: 'Units',
    hint: 'Coordinates and exports keep the units of the coordinate system.',
    lengths: 'Lengths and areas',
    metres: 'Metres',
    feet: 'Feet',
    angles: 'Angles',
    degrees: 'Degrees',
    grads: 'Grads',
  },
  background: {
    title: 'Background map',
    hint: 'New projects start with it. Change a project’s backgrounds in Layers.',
    selected: 'Default',
  },
  language: { title: 'Language', device: 'Automatic' },
  about: {
    title: 'About Jalon',
    hint: 'Version, data credits and licences',
    version: 'Version {{version}}',
    privacy:
      'Jalon has no account and no server. Your surveys stay on this device until you export them.',
    credits: 'Data credits',
  },
  credits: {
    osm: { title: 'OpenStreetMap', text: '© OpenStreetMap contributors, Open Database Licence.' },
    ignMaps: {
      title: 'Plan IGN, orthophotos and cadastre',
      text: 'Source: IGN, and DGFiP for the cadastre. Licence Ouverte (Etalab).',
    },
    ignGrids: {
      title: 'French geoid and datum grids',
      text: 'Source: IGN, grids RAF20, RAC23, RAGTBT2016, RALD2016, RALS2016, RAMG2016, RAMART2016, RAR07, RASPM2018, GG10, GGGUY15, GGM04, NTF_R93. Licence Ouverte (Etalab).',
    },
    egm96: {
      title: 'EGM96 geoid',
      text: 'US National Geospatial-Intelligence Agency, public domain.',
    },
    epsg: { title: 'Coordinate systems', text: 'Derived from the EPSG dataset, owned by IOGP.' },
    wmm: {
      title: 'Magnetic declination',
      text: 'WMM2025, by NOAA NCEI and the British Geological Survey, public domain.',
    },
    software: {
      title: 'Software and fonts',
      text: 'MapLibre and OpenJPEG (BSD), Proj4js (MIT), SQLite (public domain), Roboto (Open Font Licence), Roboto Slab and Material Design Icons (Apache 2.0).',
    },
  },
};
