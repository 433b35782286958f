export const crsTexts = {
  title: 'Coordinate system',
  choose: 'Choose a coordinate system',
  custom: 'Added by you',
  suggested: { project: 'Suggested for your position', import: 'Fits the coordinates of the file' },
  regions: {
    france: 'France',
    antilles: 'Guadeloupe, Martinique',
    guiana: 'French Guiana',
    reunion: 'Réunion',
    mayotte: 'Mayotte',
    saintPierre: 'Saint Pierre and Miquelon',
    newCaledonia: 'New Caledonia',
    polynesia: 'French Polynesia',
    wallis: 'Wallis and Futuna',
    europe: 'Europe',
    world: 'World',
  },
  add: {
    title: 'Add a system',
    definition: 'Definition',
    definitionHint: 'Paste a PROJ string or WKT.',
    openPrj: 'Read a .prj file',
    name: 'Name of the system',
  },
  errors: {
    notMetric:
      'A project needs a system in true metres or in degrees. This one can be used only to import a file.',
    invalidDefinition:
      'This coordinate system cannot be read. Use a PROJ string or the contents of a .prj file.',
    unknownCode:
      '{{crsCode}} is not built in. Choose a coordinate system, or add this one from its .prj file or PROJ string.',
    unknownDatum:
      'Jalon has no transformation from the datum “{{datumName}}” to WGS84. Choose another coordinate system, or add this one with its +towgs84 parameters.',
    unsupportedProjection: 'The projection “{{projectionName}}” is not supported.',
    unsupportedAngles:
      'Longitudes and latitudes must be in degrees from Greenwich. Reproject the data in your GIS.',
    localSystem:
      'This is a local system with no position on the Earth. Choose a coordinate system.',
  },
};
