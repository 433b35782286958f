import { readCapabilities } from '@/formats/wms/wmsDocuments';

import { readDataBytes, resolveDataPath } from './support/conformanceData';
import { runPython } from './support/referenceTools';

const LIST_LAYERS_SCRIPT = `
import json, sys, xml.etree.ElementTree as tree
layers = [layer for layer in tree.parse(sys.argv[1]).findall('.//{*}Layer') if layer.findtext('{*}Name')]
print(json.dumps([{'name': layer.findtext('{*}Name'), 'title': layer.findtext('{*}Title')} for layer in layers]))
`;

test.each(['capabilities-brgm-1-1-1-iso-8859-15.xml', 'capabilities-brgm-1-3-0.xml'])(
  "%s lists the layers that Python's XML parser finds",
  (fileName) => {
    const expectedLayers = JSON.parse(
      runPython(LIST_LAYERS_SCRIPT, [resolveDataPath(`files/wms/${fileName}`)]),
    );

    expect(readCapabilities(readDataBytes(`files/wms/${fileName}`)).layers).toMatchObject(
      expectedLayers,
    );
  },
);

test.each([
  ['service-exception-report-1-3-0.xml', 'backgrounds.errors.serviceException'],
  ['wmts-ign.xml', 'backgrounds.errors.wmts'],
])('%s is refused with %s', (fileName, code) => {
  expect(() => readCapabilities(readDataBytes(`files/wms/${fileName}`))).toThrow(
    expect.objectContaining({ code }),
  );
});
