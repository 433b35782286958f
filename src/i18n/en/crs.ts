export const crsTexts = {
  errors: {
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
