import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/cleanup';
import { ACCENTED_TEXT, formatFeatureCollection, readWithReader } from '@tests/support/formatFiles';

import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';

import { convertWithApp } from './support/compareFeatures';
import { listDataFiles, readDataBytes, resolveDataPath } from './support/conformanceData';
import { readFeaturesWithGdal, runPython } from './support/referenceTools';

const STRAIGHT = { toleranceM: 0.002 };
const CURVED = { toleranceM: 0.01 };

/** `skippedTypes` and page layouts are counted in a warning, and left out of the comparison. */
const EXPECTED_OUTCOMES = {
  'Leica_Disto_S910.dxf': STRAIGHT,
  'assorted.dxf': { ...CURVED, skippedTypes: ['DIMENSION'] },
  'attrib.dxf': CURVED,
  'block-basepoint.dxf': CURVED,
  'closed_polyline_with_bulge.dxf': CURVED,
  'custom_blocks.dxf': CURVED,
  'hatches_1.dxf': CURVED,
  'lwpolyline_smooth.dxf': CURVED,
  'ocs2wcs1.dxf': CURVED,
  'text_alignments.dxf': CURVED,
  'utf-8.dxf': STRAIGHT,
};

// GDAL draws an ATTRIB as a label. Jalon makes it an attribute of the insertion point.
const IGNORED_SUBCLASSES = /AcDbDimension|AcDbAttribute/;

function readWithApp(fileName) {
  return readWithReader({ [fileName]: readDataBytes(`files/dxf/${fileName}`) });
}

function readWithGdal(fileName) {
  const { features } = readFeaturesWithGdal(resolveDataPath(`files/dxf/${fileName}`), [
    '--config',
    'OGR_ARC_STEPSIZE',
    '0.2',
  ]);
  return features.filter(
    ({ geometry, properties }) =>
      geometry && !properties.PaperSpace && !IGNORED_SUBCLASSES.test(properties.SubClasses),
  );
}

/** A point is a segment of length 0. */
function listSegments(geometry) {
  if (geometry.type === 'GeometryCollection') return geometry.geometries.flatMap(listSegments);
  const step = getGeometryType(geometry) === 'point' ? 0 : 1;
  return listPaths(geometry).flatMap((path) => {
    const points = path.map(([x, y, z = 0]) => [x, y, z]);
    return points.map((point, index) => [point, points[index + step] ?? point]);
  });
}

const HAUSDORFF_SCRIPT = `
import json, sys, numpy
def compute_directed_distance(source, target):
    starts, deltas = target[:, 0], target[:, 1] - target[:, 0]
    squared_lengths = numpy.maximum((deltas ** 2).sum(1), 1e-30)
    def compute_distance(point):
        ratios = (((point - starts) * deltas).sum(1) / squared_lengths).clip(0, 1)
        return numpy.linalg.norm(starts + ratios[:, None] * deltas - point, axis=1).min()
    return max(map(compute_distance, source[:, 0]))
first, second = map(numpy.array, json.load(open(sys.argv[1])))
print(max(compute_directed_distance(first, second), compute_directed_distance(second, first)))
`;

function computeHausdorffDistance(...featureLists) {
  const path = join(createTemporaryDirectory(), 'segments.json');
  writeFileSync(
    path,
    JSON.stringify(
      featureLists.map((features) => features.flatMap(({ geometry }) => listSegments(geometry))),
    ),
  );
  return Number(runPython(HAUSDORFF_SCRIPT, [path]));
}

test('the table lists every DXF file', () => {
  expect(listDataFiles('files/dxf', /\.dxf$/).map((path) => basename(path))).toEqual(
    Object.keys(EXPECTED_OUTCOMES),
  );
});

describe.each(Object.entries(EXPECTED_OUTCOMES))(
  '%s',
  (fileName, { toleranceM, skippedTypes = [] }) => {
    test(`has GDAL's geometry within ${toleranceM} m`, async () => {
      // GDAL has no feature for the insertion point of a block.
      const features = (await readWithApp(fileName)).features.filter(
        ({ attributes }) => !attributes.Block,
      );

      expect(computeHausdorffDistance(features, readWithGdal(fileName))).toBeLessThan(toleranceM);
    });

    test("has GDAL's texts", async () => {
      const texts = (await readWithApp(fileName)).features.flatMap(
        ({ attributes }) => attributes.Text ?? [],
      );

      expect(texts.sort()).toEqual(
        readWithGdal(fileName)
          // GDAL gives the pattern name of a hatch as its text.
          .filter(({ geometry }) => geometry.type === 'Point')
          .flatMap(({ properties }) => properties.Text ?? [])
          .sort(),
      );
    });

    test(`skips ${skippedTypes.join(' and ') || 'no entity type'}`, async () => {
      const { warnings } = await readWithApp(fileName);

      expect(warnings.flatMap(({ items }) => items.map(({ text }) => text))).toEqual(skippedTypes);
    });
  },
);

test('reads UTF-8 text in a file that declares Windows-1252, which GDAL garbles', async () => {
  expect((await readWithApp('utf-8.dxf')).features[0].attributes.Layer).toBe('éven');
});

describe('an exported drawing', () => {
  const ring = [
    [652400.123, 6862000.456, 35.1],
    [652410.5, 6862000.25, 35.2],
    [652405.75, 6862010.125, 35.3],
    [652400.123, 6862000.456, 35.1],
  ];
  const features = [
    { type: 'Point', coordinates: [652469.023, 6862035.259, 35.18] },
    {
      type: 'LineString',
      coordinates: [
        [652300.001, 6862000.002],
        [652350.003, 6862050.004],
      ],
    },
    { type: 'Polygon', coordinates: [ring] },
  ].map((geometry) => ({ geometry, properties: { name: ACCENTED_TEXT } }));

  async function exportDrawing() {
    const inputPath = join(createTemporaryDirectory(), 'Réseau.geojson');
    writeFileSync(inputPath, formatFeatureCollection(features));
    return (await convertWithApp(inputPath, 'plan.dxf', { sourceCrs: 'EPSG:2154' })).outputPath;
  }

  async function evaluateWithEzdxf(expression) {
    const script = `import ezdxf, json, sys; document = ezdxf.readfile(sys.argv[1]); print(json.dumps(${expression}))`;
    return JSON.parse(runPython(script, [await exportDrawing()]));
  }

  test('is read back by GDAL within 1 mm', async () => {
    const readFeatures = readFeaturesWithGdal(await exportDrawing()).features;

    expect(computeHausdorffDistance(readFeatures, features)).toBeLessThan(0.001);
  });

  test("passes ezdxf's audit without an error or a fix", async () => {
    const messages = await evaluateWithEzdxf(
      '[entry.message for auditor in [document.audit()] for entry in auditor.errors + auditor.fixes]',
    );

    expect(messages).toEqual([]);
  });

  test('labels its point with the text intact, on a layer of the same name', async () => {
    const labels = await evaluateWithEzdxf(
      '[[text.dxf.layer, text.plain_text()] for text in document.modelspace().query("TEXT")]',
    );

    expect(labels).toEqual([['Réseau', ACCENTED_TEXT]]);
  });

  test('has its attributes in XDATA', async () => {
    const values = await evaluateWithEzdxf(
      '[tag.value for tag in document.modelspace().query("POLYLINE")[0].get_xdata("JALON")]',
    );

    expect(values).toEqual(expect.arrayContaining(['name', ACCENTED_TEXT]));
  });
});
