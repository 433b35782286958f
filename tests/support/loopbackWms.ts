import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import { registerCleanup } from './cleanup';
import { CAPABILITIES_XML } from './wmsCapabilities';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47]);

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
