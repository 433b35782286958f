export const rastersTexts = {
  title: 'Import a raster',
  choose: {
    title: 'Take your imagery offline',
    message:
      'Add an orthophoto or a scanned plan as a background. If it comes with a world file or a .prj file, select them together.',
    formats: 'Accepted files',
    tiff: 'Alone, or with its .tfw and .prj',
    jpeg2000: 'Alone, or with its .j2w and .prj',
    jpeg: 'With its .jgw, and its .prj if it has one',
    mbtiles: 'Image tiles, used as they are',
    action: 'Choose files',
    again: 'Choose other files',
    opening: 'Opening the file…',
    failed: 'This file cannot be imported',
  },
  facts: {
    title: 'File',
    format: 'Format',
    fileSize: 'File size',
    dimensions: 'Dimensions',
    pixels: '{{width, integer}} × {{height, integer}} px',
    pixelSize: 'Pixel size',
    zoomLevels: 'Zoom levels',
    zoomRange: '{{minZoom}} to {{maxZoom}}',
  },
  footprint: {
    label: 'Footprint: {{extent}}, centred on {{center}}',
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'W',
  },
  crs: {
    label: 'Coordinate system of the image',
    missing: 'This image does not state its coordinate system. Choose it below.',
    outside:
      'The image falls outside the area covered by {{crsName}}. Check the coordinate system.',
  },
  reduced: {
    title: 'Too large for full resolution',
    message:
      'This image must be opened in one piece, which only fits in memory at 1/{{divisor}} resolution ({{width, integer}} × {{height, integer}} px). To keep every detail, save it as a tiled GeoTIFF in your GIS.',
    action: 'Import at 1/{{divisor}} resolution',
  },
  action: 'Import',
  progress: {
    title: 'Preparing the background',
    message: 'You can keep working. Leave Jalon open until the import ends.',
    percent: '{{percent}}%',
    label: 'Importing {{fileName}}',
    cancel: 'Cancel the import of {{fileName}}',
    leave: 'Keep working',
  },
  done: {
    title: 'Background added',
    message: '{{name}} is now available offline.',
    showOnMap: 'Show on the map',
  },
  errors: {
    noRaster:
      'Select a TIFF, JPEG, JPEG 2000 or MBTiles file. Convert other formats, such as ECW, to GeoTIFF in your GIS.',
    severalRasters: 'Select one image at a time, with its world file and its .prj file.',
    notGeoreferenced:
      '{{fileName}} has no position on the ground. Select it together with {{worldFileName}}, or georeference it in your GIS.',
    invalidWorldFile:
      '{{fileName}} is not a valid world file: it must hold six numbers, one per line.',
    damaged: '{{fileName}} is damaged or incomplete. Copy or export it again.',
    unsupportedEncoding:
      'Jalon cannot read the compression or the bands of this image. Save it as a GeoTIFF with LZW, Deflate or JPEG compression in your GIS.',
    noImageTiles: '{{fileName}} holds no image tiles. Vector MBTiles files are not supported.',
    blank: '{{fileName}} is entirely transparent. Check its no-data value in your GIS.',
    fileTooLarge: '{{fileName}} exceeds the limit of {{limit}} GB. Clip it in your GIS.',
    tooManyPixels:
      '{{fileName}} exceeds the limit of {{limit, integer}} megapixels. Clip it in your GIS.',
    exceedsMemory:
      '{{fileName}} does not fit in memory at any resolution. Save it as a tiled GeoTIFF in your GIS.',
    offEarth: 'These coordinates are impossible in this coordinate system. Choose another one.',
    distorted:
      'The georeferencing stretches this image too much. Check its world file and its coordinate system.',
    terminated:
      'The device ran out of memory and stopped the raster import. Close other apps, then try again.',
  },
};
