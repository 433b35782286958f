import { connectSimulatedReceiver } from '@dev/fakes/connectSimulatedReceiver';
import { BASE_POSITION_FRAME } from '@dev/fakes/createSimulatedCaster';
import { createRecordingListener, splitIntoChunks } from '@tests/support/byteStreams';
import { createTestContext } from '@tests/support/createTestContext';
import { loopbackTcpTransport, startLoopbackCaster } from '@tests/support/loopbackCaster';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { NtripAccount } from '@/domain/devices/ntrip';
import { createResponseReader } from '@/protocols/ntrip/responseReader';
import { listMountpoints } from '@/services/ntrip/listMountpoints';

const ALL_BYTE_VALUES = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
const SOURCE_TABLE = [
  'STR;BREST;Brest;RTCM 3;;2;GPS;;FRA;48.38;-4.50;0;0;;none;B;N;0;',
  'STR;NEAR;Network;RTCM 3;;2;GPS;;FRA;0;0;1;1;;none;B;N;0;',
  'STR;VIENNE;Isère;RTCM 3;;2;GPS;;FRA;45.52;4.87;0;0;;none;B;N;0;',
  'ENDSOURCETABLE\r\n',
].join('\r\n');
const LOGIN = {
  host: '127.0.0.1',
  version: 2,
  usesTls: false,
  username: 'Aladdin',
  password: 'open sesame',
} as const;

function buildVersion1Reply(body: Uint8Array): Buffer {
  return Buffer.concat([Buffer.from('ICY 200 OK\r\n'), body]);
}

function buildVersion2Reply(contentType: string, body: Buffer): Buffer {
  const header = `HTTP/1.1 200 OK\r\nContent-Type: ${contentType}\r\nTransfer-Encoding: chunked\r\n\r\n`;
  const chunks = splitIntoChunks(body, [100]).flatMap((chunk) => [
    Buffer.from(`${chunk.length.toString(16)}\r\n`),
    chunk,
    Buffer.from('\r\n'),
  ]);
  return Buffer.concat([Buffer.from(header), ...chunks]);
}

async function waitUntil(isDone: () => unknown): Promise<void> {
  while (!isDone()) {
    await yieldToEventLoop();
  }
}

async function startRover(reply: string | Uint8Array) {
  const caster = await startLoopbackCaster(reply);
  const context = await createTestContext();
  context.platform.transports.tcp = loopbackTcpTransport;
  const writeSpy = jest.spyOn(context.devices, 'writeToDevice');
  await connectSimulatedReceiver(context);
  return {
    context,
    caster,
    getForwardedBytes: () => Buffer.concat(writeSpy.mock.calls.map(([, bytes]) => bytes)),
  };
}

/** Resolves once the caster has sent corrections or refused. */
async function startCorrections(reply: string | Uint8Array, changes: Partial<NtripAccount> = {}) {
  const rover = await startRover(reply);
  const { ntrip } = rover.context;
  const { password, ...login } = LOGIN;
  await ntrip.saveAccount(
    {
      ...login,
      port: rover.caster.port,
      mountpoint: 'NEAR',
      sendsPosition: true,
      isEnabled: true,
      ...changes,
    },
    password,
  );
  const getStatus = () => ntrip.store.getState().status;
  await waitUntil(() => getStatus().state === 'connected' || getStatus().error);
  return { ...rover, getStatus };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

test.each([
  [1, buildVersion1Reply(ALL_BYTE_VALUES)],
  [2, buildVersion2Reply('gnss/data', ALL_BYTE_VALUES)],
] as const)('version %i forwards the stream byte for byte', async (version, reply) => {
  const { getForwardedBytes } = await startCorrections(reply, { version });

  await waitUntil(() => getForwardedBytes().length >= ALL_BYTE_VALUES.length);

  expect(getForwardedBytes()).toEqual(ALL_BYTE_VALUES);
});

test('a chunked reply is read one byte at a time', () => {
  const { receivedBytes, onData } = createRecordingListener();
  const readResponse = createResponseReader({ onResponse: jest.fn(), onBody: onData });

  splitIntoChunks(buildVersion2Reply('gnss/data', ALL_BYTE_VALUES), [1]).forEach(readResponse);

  expect(Buffer.from(receivedBytes)).toEqual(ALL_BYTE_VALUES);
});

test('a version 2 request carries the credentials as in RFC 7617', async () => {
  const { caster } = await startCorrections(buildVersion1Reply(ALL_BYTE_VALUES));

  expect(caster.clients[0].receivedText.split('\r\n')).toEqual(
    expect.arrayContaining([
      'GET /NEAR HTTP/1.1',
      'Ntrip-Version: Ntrip/2.0',
      'Authorization: Basic QWxhZGRpbjpvcGVuIHNlc2FtZQ==',
    ]),
  );
});

test('a line break in the mountpoint adds no header', async () => {
  const { caster } = await startCorrections('HTTP/1.1 404 Not Found\r\n', {
    mountpoint: 'A\r\nX: 1',
  });

  expect(caster.clients[0].receivedText).not.toContain('\r\nX:');
});

test('the position is uploaded as GPGGA', async () => {
  const { context, caster } = await startCorrections(buildVersion1Reply(ALL_BYTE_VALUES));
  context.platform.operator.update({ coordinate: [-1.25, 45.5] });

  context.platform.operator.emitEpochs();
  await waitUntil(() => caster.clients[0].receivedText.includes('*'));

  expect(caster.clients[0].receivedText).toMatch(/\$GPGGA,[\d.]+,4530\.00000,N,00115\.00000,W,4,/);
});

test('the base position is read from the stream', async () => {
  const { context } = await startCorrections(buildVersion1Reply(BASE_POSITION_FRAME));

  expect(context.ntrip.store.getState().baseCoordinate).toEqual([
    expect.closeTo(2.42, 8),
    expect.closeTo(48.84, 8),
    expect.closeTo(110, 3),
  ]);
});

test('a dropped caster is connected again after 5 s', async () => {
  const { caster, getStatus } = await startCorrections(buildVersion1Reply(ALL_BYTE_VALUES));
  caster.clients[0].socket.end();
  await waitUntil(() => getStatus().state === 'lost');

  await jest.advanceTimersByTimeAsync(5000);
  await waitUntil(() => getStatus().state === 'connected');

  expect(caster.clients).toHaveLength(2);
});

test('the caster is released when the receiver is lost', async () => {
  const { context, caster, getStatus } = await startCorrections(
    buildVersion1Reply(ALL_BYTE_VALUES),
  );

  context.platform.receiver.setPowered(false);
  await waitUntil(() => caster.clients[0].socket.destroyed);

  expect(getStatus().state).toBe('disconnected');
});

test.each([
  ['HTTP/1.0 401 Unauthorized\r\n', 'casterLogin', 'disconnected'],
  ['HTTP/1.1 404 Not Found\r\n\r\n', 'casterMountpoint', 'connecting'],
  ['SOURCETABLE 200 OK\r\n\r\nSTR;A', 'casterMountpoint', 'connecting'],
  ['HTTP/1.1 503 Busy\r\n\r\n', 'casterRefused', 'connecting'],
  ['220 mail.example\r\n', 'casterInvalid', 'connecting'],
])('the reply %j is the error %s and leaves the client %s', async (reply, errorName, state) => {
  const { getStatus, getForwardedBytes } = await startCorrections(reply);

  expect(getStatus()).toMatchObject({ state, error: { code: `devices.errors.${errorName}` } });
  expect(getForwardedBytes()).toHaveLength(0);
});

test('a caster keeps its own password while the account of another is being saved', async () => {
  const { context } = await startCorrections(buildVersion1Reply(ALL_BYTE_VALUES));
  const { ntrip, preferences } = context;
  jest.spyOn(preferences, 'updatePreferences').mockReturnValue(new Promise(() => {}));
  const otherAccount = { ...preferences.store.getState().ntripAccount, host: 'localhost' };

  void ntrip.saveAccount(otherAccount, 'other password');
  await yieldToEventLoop();

  expect(await ntrip.readPassword()).toBe(LOGIN.password);
});

test('the password is not in the database', async () => {
  const { context } = await startCorrections(buildVersion1Reply(ALL_BYTE_VALUES));

  const rows = await context.database.read(({ query }) => query('SELECT * FROM preferences', []));

  expect(JSON.stringify(rows)).toContain(LOGIN.username);
  expect(JSON.stringify(rows)).not.toContain(LOGIN.password);
});

test.each([
  [1, `SOURCETABLE 200 OK\r\nServer: Test\r\n\r\n${SOURCE_TABLE}`],
  [2, buildVersion2Reply('gnss/sourcetable', Buffer.from(SOURCE_TABLE))],
] as const)('the version %i source table is sorted by distance', async (version, reply) => {
  const { context, caster } = await startRover(reply);
  context.platform.operator.update({ coordinate: [4.84, 45.76] });

  const mountpoints = await listMountpoints(context, { ...LOGIN, version, port: caster.port });

  expect(mountpoints.map(({ description }) => description)).toEqual(['Isère', 'Brest', 'Network']);
});

test('opens no plain socket for an account that uses TLS', async () => {
  const context = await createTestContext();
  const tcpSpy = jest.spyOn(context.platform.transports.tcp, 'connect');
  const caster = await startLoopbackCaster(`SOURCETABLE 200 OK\r\n\r\n${SOURCE_TABLE}`);
  context.platform.transports.tls = loopbackTcpTransport;

  await listMountpoints(context, { ...LOGIN, port: caster.port, usesTls: true });

  expect(tcpSpy).not.toHaveBeenCalled();
});
