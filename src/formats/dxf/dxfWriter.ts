import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { DxfWriter as DxfDocumentBuilder, Units } from '@tarikjabiri/dxf';

import { getCrs } from '@/domain/geodesy/crs';
import { METRES_PER_DEGREE } from '@/domain/geometry/groundDistance';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { FormatWriter, OutputLayer, WriteRequest } from '@/formats/types';
import type { ByteSink } from '@/platform/files';

import { findNearestColorIndex } from './dxfColors';
import { encodeString } from './dxfText';
import { createEntityEncoder, type TargetLayer } from './entityEncoder';
import { APPLICATION_NAME } from './extendedData';

const FORBIDDEN_LAYER_CHARACTERS = /[<>/\\":;?*|,=`^]/g;
const ENTITIES_START = '\nSECTION\n2\nENTITIES\n';

// The entities are streamed after the header is written, so they get a reserved range of handles.
const FIRST_ENTITY_HANDLE_NUMBER = 0x10_0000;
const HANDLE_SEED = '7FFFFFFF';

/** 2 mm on a plan at 1:200. */
const LABEL_HEIGHT_M = 0.4;

const CROSS_POINT_STYLE = 3;

/** The library writes the header, tables and objects. It would hold every entity in memory. */
function createEmptyDocument(
  layers: (OutputLayer & TargetLayer)[],
  isGeographic: boolean,
  pointSize: number,
): DxfDocumentBuilder {
  const document = new DxfDocumentBuilder();
  document.setUnits(isGeographic ? Units.Unitless : Units.Meters);
  document.setVariable('$ACADVER', { 1: 'AC1015' });
  document.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
  document.setVariable('$PDMODE', { 70: CROSS_POINT_STYLE });
  document.setVariable('$PDSIZE', { 40: pointSize });
  document.tables.addAppId(APPLICATION_NAME);
  for (const layer of layers) {
    document.addLayer(layer.encodedName, findNearestColorIndex(layer.color));
  }
  return document;
}

async function writeDrawing(sink: ByteSink, request: WriteRequest): Promise<void> {
  const allocateName = createNameAllocator();
  const layers = request.layers.map((layer) => ({
    ...layer,
    encodedName: encodeString(allocateName(layer.name.replace(FORBIDDEN_LAYER_CHARACTERS, '_'))),
  }));
  const { isGeographic } = getCrs(request.crsCode);
  const labelHeight = isGeographic ? LABEL_HEIGHT_M / METRES_PER_DEGREE : LABEL_HEIGHT_M;
  const document = createEmptyDocument(layers, isGeographic, labelHeight / 2);
  const documentText = document
    .stringify()
    .replace(/HANDSEED\n5\n\w+/, `HANDSEED\n5\n${HANDLE_SEED}`);
  const entitiesIndex = documentText.lastIndexOf(ENTITIES_START) + ENTITIES_START.length;
  const encodeFeature = createEntityEncoder({
    ownerHandle: document.modelSpace.ownerObjectHandle ?? '0',
    firstHandleNumber: FIRST_ENTITY_HANDLE_NUMBER,
    labelHeight,
    losses: request.losses,
  });
  const writeText = (text: string): Promise<void> => sink.writeBytes(windows1252fromString(text));

  await writeText(documentText.slice(0, entitiesIndex));
  for (const layer of layers) {
    await layer.visitBatches((features) =>
      writeText(features.map((feature) => encodeFeature(feature, layer)).join('')),
    );
  }
  await writeText(`${documentText.slice(entitiesIndex)}\n`);
}

export const dxfWriter: FormatWriter = {
  name: 'DXF',
  extension: 'dxf',
  mimeType: 'application/dxf',
  crsChoices: ['project'],
  canMergeLayers: false,
  async write(request) {
    const path = `${request.outputDirectory}/${request.baseName}.dxf`;
    await request.files.writeFile(path, (sink) => writeDrawing(sink, request));
    return [path];
  },
};
