export const formatsTexts = {
  descriptions: {
    geojson: 'Web maps and GIS',
    shp: 'QGIS, ArcGIS',
    dxf: 'AutoCAD and other CAD',
    csv: 'Spreadsheets',
    gpkg: 'All layers in one file',
    kml: 'Google Earth',
    gpx: 'Handheld GPS',
  },
  items: {
    title: 'Details',
    showList: 'Show the list',
    line: 'Line {{number}}',
    feature: 'Feature {{number}}',
  },
  notices: {
    noGeometry_one: '{{count}} feature has no shape and is skipped',
    noGeometry_other: '{{count, integer}} features have no shape and are skipped',
    invalidGeometry_one: '{{count}} unreadable or incomplete shape is skipped',
    invalidGeometry_other: '{{count, integer}} unreadable or incomplete shapes are skipped',
    unsupportedType_one: '{{count}} object of a kind that Jalon cannot draw is skipped',
    unsupportedType_other:
      '{{count, integer}} objects of a kind that Jalon cannot draw are skipped',
    paperSpace_one: '{{count}} object of a page layout is skipped',
    paperSpace_other: '{{count, integer}} objects of page layouts are skipped',
    attributeOmitted_one: '{{count}} value is too long for the format and is left out',
    attributeOmitted_other:
      '{{count, integer}} values are too long for the format and are left out',
    collectionSplit_one: '{{count}} group of shapes becomes separate features',
    collectionSplit_other: '{{count, integer}} groups of shapes become separate features',
    deletedRecord_one: '{{count}} record marked as deleted is skipped',
    deletedRecord_other: '{{count, integer}} records marked as deleted are skipped',
    measuresDropped_one: 'The M values of {{count}} feature are not kept',
    measuresDropped_other: 'The M values of {{count, integer}} features are not kept',
    noAttributeTable_one: '{{count}} feature has no attributes: its .dbf file is missing',
    noAttributeTable_other:
      '{{count, integer}} features have no attributes: their .dbf file is missing',
    unknownEncoding_one:
      '{{count}} file uses a character set that Jalon does not know: check its accents',
    unknownEncoding_other:
      '{{count, integer}} files use a character set that Jalon does not know: check their accents',
    missingCoordinates_one: '{{count}} row has no coordinates and is skipped',
    missingCoordinates_other: '{{count, integer}} rows have no coordinates and are skipped',
    invalidX_one: '{{count}} row is skipped: X is not a number',
    invalidX_other: '{{count, integer}} rows are skipped: X is not a number',
    invalidY_one: '{{count}} row is skipped: Y is not a number',
    invalidY_other: '{{count, integer}} rows are skipped: Y is not a number',
    notAPoint_one: '{{count}} row is skipped: it is not a point',
    notAPoint_other: '{{count, integer}} rows are skipped: they are not points',
    outsideProjectArea_one: '{{count}} row is skipped: outside the area of the coordinate system',
    outsideProjectArea_other:
      '{{count, integer}} rows are skipped: outside the area of the coordinate system',
    invalidValue_one: '{{count}} row is skipped: the value is not a number',
    invalidValue_other: '{{count, integer}} rows are skipped: the value is not a number',
    invalidTime_one: '{{count}} row is skipped: no coordinates, and no readable date and time',
    invalidTime_other:
      '{{count, integer}} rows are skipped: no coordinates, and no readable date and time',
    outsideTrack_one: '{{count}} row is skipped: no track was logged at that time',
    outsideTrack_other: '{{count, integer}} rows are skipped: no track was logged at that time',
    invalidZ_one: '{{count}} row is skipped: Z is not a number',
    invalidZ_other: '{{count, integer}} rows are skipped: Z is not a number',
    extraCells_one: '{{count}} row has more values than the header and is skipped',
    extraCells_other: '{{count, integer}} rows have more values than the header and are skipped',
    totalRow_one: '{{count}} row of totals is skipped',
    totalRow_other: '{{count, integer}} rows of totals are skipped',
    ambiguousNumber_one: '{{count}} row is skipped: its comma could mark decimals or thousands',
    ambiguousNumber_other:
      '{{count, integer}} rows are skipped: their comma could mark decimals or thousands',
    unnamedColumn_one: '{{count}} row has a value in a column without a header, which is left out',
    unnamedColumn_other:
      '{{count, integer}} rows have a value in a column without a header, which is left out',
    externalReference_one:
      '{{count}} external reference (XREF) is skipped: bind it in your CAD program',
    externalReference_other:
      '{{count, integer}} external references (XREF) are skipped: bind them in your CAD program',
    fileSkipped_one: '{{count}} other file in the archive is skipped',
    fileSkipped_other: '{{count, integer}} other files in the archive are skipped',
    photoSkipped_one: '{{count}} photo is skipped',
    photoSkipped_other: '{{count, integer}} photos are skipped',
    outsideCrsArea_one: '{{count}} feature lies outside the area of the coordinate system',
    outsideCrsArea_other:
      '{{count, integer}} features lie outside the area of the coordinate system',
    impossibleCoordinates_one:
      '{{count}} feature cannot be placed in this coordinate system and is skipped',
    impossibleCoordinates_other:
      '{{count, integer}} features cannot be placed in this coordinate system and are skipped',
    unsupportedTable_one: '{{count}} table, view or image that is not a feature layer is skipped',
    unsupportedTable_other:
      '{{count, integer}} tables, views or images that are not feature layers are skipped',
    binaryField_one: '{{count}} field that holds files is skipped',
    binaryField_other: '{{count, integer}} fields that hold files are skipped',
    surfaceAsLine_one: '{{count}} surface is written as its outline',
    surfaceAsLine_other: '{{count, integer}} surfaces are written as their outlines',
    nameShortened_one: '{{count}} field name was changed to fit the format',
    nameShortened_other: '{{count, integer}} field names were changed to fit the format',
    textTruncated_one: '{{count}} text was cut to the length that the format allows',
    textTruncated_other: '{{count, integer}} texts were cut to the length that the format allows',
    missingZ_one: '{{count}} feature has a vertex without height, written as Z = 0',
    missingZ_other: '{{count, integer}} features have a vertex without height, written as Z = 0',
    missingDepth_one: '{{count}} feature has a vertex without depth, which has no network Z',
    missingDepth_other:
      '{{count, integer}} features have a vertex without depth, which has no network Z',
    formulaEscaped_one:
      '{{count}} text starts with an added apostrophe, so that a spreadsheet does not run it',
    formulaEscaped_other:
      '{{count, integer}} texts start with an added apostrophe, so that a spreadsheet does not run them',
    missingMedia_one: '{{count}} photo or sketch is no longer on this device',
    missingMedia_other: '{{count, integer}} photos or sketches are no longer on this device',
  },
  errors: {
    damaged: '{{fileName}} is damaged or incomplete. Export or copy it again, then retry.',
    tooDeep:
      '{{fileName}} has more than {{limit}} levels of nesting, which is the limit. Export it again from your GIS.',
    tooManyFeatures:
      '{{fileName}} has more than 1,000,000 features in one layer, which is the limit. Cut it to your work area in your GIS.',
    dbfTooWide: 'A layer has more fields than a shapefile can hold. Choose another format.',
    notEnoughSpace:
      'This needs {{requiredMb}} MB and the device has {{freeMb}} MB free. Free some space, then try again.',
    zipTooLarge:
      'An archive cannot exceed 4 GB. Export fewer layers at a time, or leave out photos and rasters.',
    zipTooManyEntries:
      'An archive cannot hold more than 65,535 files. Export fewer layers at a time, or leave out the photos.',
    zipUnsupported:
      '{{fileName}} has a password or uses an unusual compression. Zip its files again with the standard settings.',
    zipUnsafe:
      '{{fileName}} tries to write files outside its own folder, so Jalon did not open it.',
    dwg: '{{fileName}} is a DWG drawing. In your CAD program, choose Save As, then DXF, and import that file.',
    binaryDxf:
      '{{fileName}} is a binary DXF. In your CAD program, choose Save As, then DXF with the ASCII option, and import that file.',
    notGeoJson: '{{fileName}} is not a GeoJSON file. Export it as GeoJSON from your GIS.',
    csvNoHeader:
      '{{fileName}} has no header row. Add a first row that names the columns, such as Name, X, Y, Z.',
    csvUnclosedQuote:
      '{{fileName}} has a misplaced or unclosed quotation mark on line {{lineNumber}}. Correct that line, then try again.',
  },
};
