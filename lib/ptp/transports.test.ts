import { chunk, delay } from 'es-toolkit';
import fc from 'fast-check';
import { createChannelPair } from '@/dev/camera-simulator/memory-channels';
import { parseHex } from '@/test/support/ptp';
import { createFakeBackground } from '@/test/support/tether-services';
import { openIpTransport } from './ip-transport';
import { encodePacket, PacketStream } from './packet-stream';
import { openUsbTransport } from './usb-transport';

const REQUEST = { operationCode: 0x1008, transactionId: 2, parameters: [0xffff_c001] };
const INIT_COMMAND_ACK = '0c000000 02000000 07000000';

/** Returns the app's end and the camera's end of a connection on which the camera has sent `hex`. */
function createScriptedChannels(hex) {
  const channels = createChannelPair();
  void channels[1].writeBytes(parseHex(hex));
  return channels;
}

async function openUsb(hex) {
  const [channel, cameraChannel] = createScriptedChannels(hex);
  let sendEvent;
  const transport = await openUsbTransport({
    async openCable(onEvent) {
      sendEvent = onEvent;
      return { kind: 'bulk', channel };
    },
  });
  return { transport, cameraChannel, sendEvent };
}

async function openIp(commandHex, eventHex = '') {
  const [commandChannel, cameraCommands] = createScriptedChannels(commandHex);
  const [eventChannel, cameraEvents] = createScriptedChannels(`08000000 04000000 ${eventHex}`);
  const channels = [commandChannel, eventChannel];
  const transport = await openIpTransport(
    {
      background: createFakeBackground(),
      cameraLink: { openSocket: async () => channels.shift() },
    },
    {
      initiatorId: '00112233-4455-6677-8899-aabbccddeeff',
      signal: new AbortController().signal,
      onPairing() {},
    },
  );
  return { transport, cameraCommands, cameraEvents };
}

describe('PacketStream', () => {
  it('returns the same packets however the bytes are split', async () => {
    const bodiesArbitrary = fc.array(fc.array(fc.nat(255)));
    const property = fc.asyncProperty(
      bodiesArbitrary,
      fc.integer({ min: 1, max: 40 }),
      async (bodies, readSize) => {
        const reads = chunk(
          bodies.flatMap((body) => [...encodePacket(body)]),
          readSize,
        );
        const stream = new PacketStream({ readBytes: async () => Uint8Array.from(reads.shift()) });

        for (const body of bodies)
          expect([...(await stream.readPacket()).readBytes()]).toEqual(body);
      },
    );
    await fc.assert(property, { seed: 1 });
  });

  it.each(['03000000', 'ffffffff'])('rejects the length %s', async (hex) => {
    await expect(new PacketStream(createScriptedChannels(hex)[0]).readPacket()).rejects.toThrow(
      RangeError,
    );
  });
});

describe('USB', () => {
  it('exchanges command, data and response containers', async () => {
    const { transport, cameraChannel } = await openUsb(
      '0e000000 0200 0810 02000000 aabb  0c000000 0300 0120 02000000',
    );

    expect(await transport.runTransaction(REQUEST)).toEqual({
      responseCode: 0x2001,
      data: parseHex('aabb'),
    });
    expect(await cameraChannel.readBytes()).toEqual(
      parseHex('10000000 0100 0810 02000000 01c0ffff'),
    );
  });

  it('accepts a refusal in place of the data phase', async () => {
    const { transport } = await openUsb('0c000000 0300 0f20 02000000');

    expect((await transport.runTransaction(REQUEST)).responseCode).toBe(0x200f);
  });

  it('rejects the response to another transaction', async () => {
    const { transport } = await openUsb('0c000000 0300 0120 01000000');

    await expect(transport.runTransaction(REQUEST)).rejects.toThrow('Expected transactionId 2');
  });

  it('collects ObjectAdded events and ignores others', async () => {
    const { transport, sendEvent } = await openUsb('');

    sendEvent(parseHex('10000000 0400 0640 00000000 01500000'));
    sendEvent(parseHex('0c00'));
    sendEvent(parseHex('10000000 0400 0240 00000000 09000000'));

    expect(transport.addedHandles).toEqual([9]);
  });
});

describe('PTP/IP', () => {
  it('introduces itself on both connections', async () => {
    const { cameraCommands, cameraEvents } = await openIp(INIT_COMMAND_ACK);

    expect(await cameraCommands.readBytes()).toEqual(
      parseHex(`32000000 01000000 00112233445566778899aabbccddeeff
        5300 7000 6c00 6900 7400 6600 7200 6100 6d00 6500 0000 00000100`),
    );
    expect(await cameraEvents.readBytes()).toEqual(parseHex('0c000000 03000000 07000000'));
  });

  it('exchanges request, data and response packets', async () => {
    const { transport, cameraCommands } = await openIp(`${INIT_COMMAND_ACK}
      14000000 09000000 02000000 0300000000000000
      0e000000 0a000000 02000000 aabb
      0d000000 0c000000 02000000 cc
      0e000000 07000000 0120 02000000`);
    await cameraCommands.readBytes();

    expect(await transport.runTransaction(REQUEST)).toEqual({
      responseCode: 0x2001,
      data: parseHex('aabbcc'),
    });
    expect(await cameraCommands.readBytes()).toEqual(
      parseHex('16000000 06000000 01000000 0810 02000000 01c0ffff'),
    );
  });

  it('answers a probe', async () => {
    const { cameraEvents } = await openIp(INIT_COMMAND_ACK, '08000000 0d000000');
    await cameraEvents.readBytes();

    expect(await cameraEvents.readBytes()).toEqual(parseHex('08000000 0e000000'));
  });

  it('collects ObjectAdded events', async () => {
    const { transport } = await openIp(
      INIT_COMMAND_ACK,
      '12000000 08000000 0240 ffffffff 09000000',
    );

    await delay(0);

    expect(transport.addedHandles).toEqual([9]);
  });

  it.each([
    ['01000000', 'pairingRejected'],
    ['02000000', 'cameraBusy'],
  ])('reports InitFail %s as %s', async (reasonHex, reason) => {
    await expect(openIp(`0c000000 05000000 ${reasonHex}`)).rejects.toMatchObject({ reason });
  });
});
