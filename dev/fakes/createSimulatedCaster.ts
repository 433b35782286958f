import { fromHex } from '@exodus/bytes/hex.js';
import { ensureString } from 'ensure-string';

import { formatTcpAddress } from '@/domain/devices/endpoints';

import { createFakeInstrument, type FakeInstrument } from './createFakeInstrument';
import type { SimulatedOperator } from './createSimulatedOperator';

export const SIMULATED_CASTER_LOGIN = {
  host: 'caster.example',
  port: 2101,
  username: 'demo',
  password: 'demo',
};

/** RTCM message 1005 for a base at 48.84° N, 2.42° E and 110 m, whose X, Y and Z are from PROJ. */
export const BASE_POSITION_FRAME = fromHex('d300133ed19c0389c8b0112d8069da76780b2079cda7e95970');

const SOURCE_TABLE = [
  'SOURCETABLE 200 OK',
  '',
  'STR;NEAREST;Nearest base;RTCM 3.3;;2;GPS+GLO+GAL+BDS;;FRA;0;0;1;1;;none;B;N;0;',
  'STR;PARIS;Saint-Mandé;RTCM 3.3;;2;GPS+GLO+GAL+BDS;;FRA;48.84;2.42;0;0;;none;B;N;0;',
  'STR;BREST;Brest;RTCM 3.3;;2;GPS+GLO+GAL+BDS;;FRA;48.38;-4.50;0;0;;none;B;N;0;',
  'STR;LYON;Rillieux-la-Pape;RTCM 3.3;;2;GPS+GLO+GAL+BDS;;FRA;45.82;4.90;0;0;;none;B;N;0;',
  'ENDSOURCETABLE',
  '',
].join('\r\n');

const STREAM_REPLY = 'ICY 200 OK\r\n';

function selectReply(request: string): string {
  const { username, password } = SIMULATED_CASTER_LOGIN;
  const mountpoint = /^GET \/(\w*)/.exec(request)?.[1];
  if (!SOURCE_TABLE.includes(`STR;${mountpoint};`)) {
    return SOURCE_TABLE;
  }
  return request.includes(`Basic ${btoa(`${username}:${password}`)}\r\n`)
    ? STREAM_REPLY
    : 'HTTP/1.0 401 Unauthorized\r\n';
}

/** An NTRIP 1 caster on the fake TCP transport. It serves one client at a time. */
export function createSimulatedCaster(operator: SimulatedOperator): FakeInstrument {
  let isStreaming = false;
  const address = formatTcpAddress(SIMULATED_CASTER_LOGIN);
  const caster = createFakeInstrument({ name: 'Caster', transport: 'tcp', address }, (bytes) => {
    const text = ensureString(bytes);
    if (text.startsWith('GET ')) {
      const reply = selectReply(text);
      isStreaming = reply === STREAM_REPLY;
      caster.send(reply);
    }
  });
  operator.subscribeToEpochs(() => {
    if (isStreaming) {
      caster.send(BASE_POSITION_FRAME);
    }
  });
  return {
    ...caster,
    openConnection(listener) {
      isStreaming = false;
      caster.dropConnection();
      return caster.openConnection(listener);
    },
  };
}
