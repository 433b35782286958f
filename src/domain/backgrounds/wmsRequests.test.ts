import { buildWmsTileUrlTemplate, isServiceUrl, parseServiceUrl } from './wmsRequests';

test.each([
  ['https://maps.example/wms?service=WMS&request=GetMap&BBOX=1,2,3,4', 'https://maps.example/wms'],
  [
    'http://maps.example/cgi?map=/a/b.map&amp;VERSION=1.1.1',
    'http://maps.example/cgi?map=/a/b.map',
  ],
  [' maps.example/ows? ', 'https://maps.example/ows'],
])('reduces "%s" to its service URL', (pastedText, expectedUrl) => {
  expect(parseServiceUrl(pastedText).serviceUrl).toBe(expectedUrl);
});

test('takes a login out of the URL', () => {
  expect(parseServiceUrl('https://agent:p%40ss@maps.example/wms')).toEqual({
    serviceUrl: 'https://maps.example/wms',
    login: { username: 'agent', password: 'p@ss' },
  });
});

test('keeps a bare percent sign in the password of a URL', () => {
  const { login } = parseServiceUrl('https://agent:100%sure@maps.example/wms');

  expect(login?.password).toBe('100%sure');
});

test.each(['', 'two words', 'file:///data/jalon.db'])(
  'rejects "%s" as a service URL',
  (pastedText) => {
    expect(isServiceUrl(pastedText)).toBe(false);
  },
);

test('keeps a layer name from adding parameters or template tokens', () => {
  const source = {
    serviceUrl: 'https://maps.example/wms',
    layerName: 'a&b={z}',
    version: '1.3.0',
    format: 'image/png',
    crsCode: 'EPSG:3857',
  };

  expect(buildWmsTileUrlTemplate(source)).toContain('&LAYERS=a%26b%3D%7Bz%7D&');
});
