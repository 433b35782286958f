import { readTiffGeoreferencing } from './geoKeys';
import { readGmlGeoreferencing } from './gmlGrid';
import { parseWorldFile } from './worldFile';

describe('a world file', () => {
  test('locates the centre of the first pixel', () => {
    expect(parseWorldFile('a.tfw', '2\n0\n0\n-2\n101\n199\n')).toEqual([2, 0, 0, -2, 100, 200]);
  });

  test('may use decimal commas and Windows line ends', () => {
    const text = '0,5\r\n0,0\r\n0,0\r\n-0,5\r\n100,25\r\n199,75\r\n';

    expect(parseWorldFile('a.tfw', text)).toEqual([0.5, 0, 0, -0.5, 100, 200]);
  });

  test.each(['', '1\n0\n0\n-1\n100', '1\n0\n0\n-1\n100\nnorth', '0\n0\n0\n0\n100\n200'])(
    'is refused with the content %j',
    (text) => {
      expect(() => parseWorldFile('a.tfw', text)).toThrow('Invalid world file');
    },
  );
});

describe('GeoTIFF tags', () => {
  test('may tie any pixel to the ground', () => {
    const tags = { modelPixelScale: [2, 2, 0], modelTiepoint: [10, 5, 0, 120, 190, 0] };

    expect(readTiffGeoreferencing(tags).pixelToCrs).toEqual([2, 0, 0, -2, 100, 200]);
  });

  test('tie the centre of the pixel under PixelIsPoint', () => {
    const tags = {
      modelPixelScale: [2, 2, 0],
      modelTiepoint: [0, 0, 0, 101, 199, 0],
      geoKeyDirectory: [1, 1, 0, 1, 1025, 0, 1, 2],
    };

    expect(readTiffGeoreferencing(tags).pixelToCrs).toEqual([2, 0, 0, -2, 100, 200]);
  });

  test('state no CRS when only the datum of a user-defined projection is known', () => {
    const geoKeyDirectory = [1, 1, 0, 3, 1024, 0, 1, 1, 2048, 0, 1, 4326, 3072, 0, 1, 32767];

    expect(readTiffGeoreferencing({ geoKeyDirectory }).crsDefinition).toBeNull();
  });
});

describe('a GMLJP2 grid', () => {
  function buildGrid(srsName: string, origin: string, offsetVectors: string[]): string {
    return `<gml:RectifiedGrid dimension="2">
      <gml:origin><gml:Point srsName="${srsName}"><gml:pos>${origin}</gml:pos></gml:Point></gml:origin>
      ${offsetVectors.map((vector) => `<gml:offsetVector>${vector}</gml:offsetVector>`).join('')}
    </gml:RectifiedGrid>`;
  }

  test('is latitude first under a geographic URN', () => {
    const xml = buildGrid('urn:ogc:def:crs:EPSG::4326', '47 3', ['0 2', '-2 0']);

    expect(readGmlGeoreferencing(xml).pixelToCrs).toEqual([2, 0, 0, -2, 2, 48]);
  });

  test('is longitude first under a short EPSG name', () => {
    const xml = buildGrid('EPSG:4326', '3 47', ['2 0', '0 -2']);

    expect(readGmlGeoreferencing(xml).pixelToCrs).toEqual([2, 0, 0, -2, 2, 48]);
  });

  test('is easting first under the URN of Lambert 93', () => {
    const xml = buildGrid('urn:ogc:def:crs:EPSG::2154', '700001 6599999', ['2 0', '0 -2']);

    expect(readGmlGeoreferencing(xml).pixelToCrs).toEqual([2, 0, 0, -2, 700_000, 6_600_000]);
  });
});
