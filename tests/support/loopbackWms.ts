import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import { registerCleanup } from './cleanup';

export const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

export const CAPABILITIES_XML = `<WMS_Capabilities version="1.3.0">
  <Service><Title>City maps</Title></Service>
  <Capability>
    <Request><GetMap><Format>image/jpeg</Format></GetMap></Request>
    <Layer><Title>Heading</Title><CRS>EPSG:2154</CRS>
      <Layer><Name>city:water</Name><Title>R&#233;seau d'eau</Title></Layer>
      <Layer><Name>007</Name><Title>Trees</Title><CRS>EPSG:3857</CRS></Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;

/** A WMS that gives `answer` to every request. With a `status` of `null`, it never answers. */
export async function startLoopbackWms(
  answer: { status?: number | null; body?: string | Buffer } = {},
) {
  const requests: IncomingMessage[] = [];
  const wms = { serviceUrl: '', requests, answer };
  const server = createServer((request, response) => {
    requests.push(request);
    const {
      status = 200,
      body = request.url.includes('GetCapabilities') ? CAPABILITIES_XML : PNG_SIGNATURE,
    } = wms.answer;
    if (status !== null) response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  wms.serviceUrl = `http://127.0.0.1:${server.address().port}/wms`;
  return wms;
}
