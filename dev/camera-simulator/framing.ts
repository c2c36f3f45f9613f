/** The camera's end of USB and of PTP/IP. */
import { noop } from 'es-toolkit';
import { concatBytes, encodeUint16, encodeUint32, type ByteReader } from '@/lib/ptp/bytes';
import { PacketStream } from '@/lib/ptp/packet-stream';
import type { PtpRequest } from '@/lib/ptp/transport';
import type { ByteChannel } from '@/lib/services/camera-link';
import { encodeUtf16 } from './encoding';
import type { Responder, SimulatedCamera } from './simulated-camera';

const USB_TYPES = { data: 2, response: 3, event: 4 };
const IP_TYPES = {
  initCommandRequest: 1,
  initCommandAck: 2,
  initEventAck: 4,
  initFail: 5,
  operationRequest: 6,
  operationResponse: 7,
  event: 8,
  startData: 9,
  data: 10,
  endData: 12,
};
const CAMERA_GUID = Array.from({ length: 16 }, (_, index) => index);

function buildPacket(header: number[], payload: ArrayLike<number> = []): Uint8Array {
  return concatBytes([encodeUint32(4 + header.length + payload.length), header, payload]);
}

function buildContainer(
  type: number,
  code: number,
  transactionId: number,
  payload?: ArrayLike<number>,
): Uint8Array {
  return buildPacket(
    [...[type, code].flatMap(encodeUint16), ...encodeUint32(transactionId)],
    payload,
  );
}

function buildIpPacket(type: number, fields: number[], payload?: ArrayLike<number>): Uint8Array {
  return buildPacket([type, ...fields].flatMap(encodeUint32), payload);
}

function buildCodedIpPacket(type: number, code: number, fields: number[]): Uint8Array {
  return buildIpPacket(type, [], [...encodeUint16(code), ...fields.flatMap(encodeUint32)]);
}

export function readRequest(packet: ByteReader): PtpRequest {
  return {
    operationCode: packet.readUint16(),
    transactionId: packet.readUint32(),
    parameters: Array.from({ length: packet.remainingByteCount / 4 }, () => packet.readUint32()),
  };
}

export function openUsbResponder(
  camera: SimulatedCamera,
  onEvent: (container: Uint8Array) => void,
): Responder {
  return camera.openResponder((eventCode, parameter) =>
    onEvent(buildContainer(USB_TYPES.event, eventCode, 0, encodeUint32(parameter))),
  );
}

/** Serves the bulk endpoints, and rejects when `channel` closes. */
export async function serveUsb(responder: Responder, channel: ByteChannel): Promise<never> {
  const stream = new PacketStream(channel);
  for (;;) {
    const { operationCode, transactionId, parameters } = readRequest(
      (await stream.readPacket()).skipToOffset(2),
    );
    const { responseCode, data } = responder.handleOperation(operationCode, parameters);
    if (data)
      await channel.writeBytes(buildContainer(USB_TYPES.data, operationCode, transactionId, data));
    await channel.writeBytes(buildContainer(USB_TYPES.response, responseCode, transactionId));
  }
}

async function serveIpOperations(
  responder: Responder,
  stream: PacketStream,
  channel: ByteChannel,
): Promise<never> {
  for (;;) {
    const packet = await stream.readPacket();
    // No supported operation has a data-out phase, so its packets are discarded.
    if (packet.readUint32() !== IP_TYPES.operationRequest) continue;
    const { operationCode, transactionId, parameters } = readRequest(packet.skipToOffset(8));
    const { responseCode, data } = responder.handleOperation(operationCode, parameters);
    const packets = [buildCodedIpPacket(IP_TYPES.operationResponse, responseCode, [transactionId])];
    if (data) {
      const bytes = concatBytes([data]);
      const splitOffset = Math.floor(bytes.length / 2);
      packets.unshift(
        buildIpPacket(IP_TYPES.startData, [transactionId, bytes.length, 0]),
        buildIpPacket(IP_TYPES.data, [transactionId], bytes.subarray(0, splitOffset)),
        buildIpPacket(IP_TYPES.endData, [transactionId], bytes.subarray(splitOffset)),
      );
    }
    await channel.writeBytes(concatBytes(packets));
  }
}

/** Returns the handler of each new PTP/IP connection to `camera`. */
export function createIpAcceptor(camera: SimulatedCamera): (channel: ByteChannel) => void {
  const eventChannels = new Map<number, ByteChannel>();
  let lastConnectionNumber = 0;

  async function serveCommands(stream: PacketStream, channel: ByteChannel): Promise<void> {
    if (camera.fault === 'pairingPending') return;
    if (camera.fault === 'pairingRejected')
      return channel.writeBytes(buildIpPacket(IP_TYPES.initFail, [1]));

    const connectionNumber = ++lastConnectionNumber;
    const identity = [
      ...CAMERA_GUID,
      ...encodeUtf16('Simulated camera'),
      ...encodeUint32(0x0001_0000),
    ];
    await channel.writeBytes(buildIpPacket(IP_TYPES.initCommandAck, [connectionNumber], identity));
    const responder = camera.openResponder((eventCode, parameter) => {
      const packet = buildCodedIpPacket(IP_TYPES.event, eventCode, [0, parameter]);
      eventChannels.get(connectionNumber)?.writeBytes(packet).catch(noop);
    });
    await serveIpOperations(responder, stream, channel).finally(() => {
      responder.close();
      eventChannels.get(connectionNumber)?.close();
      eventChannels.delete(connectionNumber);
    });
  }

  async function serveConnection(channel: ByteChannel): Promise<void> {
    const stream = new PacketStream(channel);
    const initPacket = await stream.readPacket();
    if (initPacket.readUint32() === IP_TYPES.initCommandRequest)
      return serveCommands(stream, channel);
    eventChannels.set(initPacket.readUint32(), channel);
    return channel.writeBytes(buildIpPacket(IP_TYPES.initEventAck, []));
  }

  return (channel) => void serveConnection(channel).catch(() => channel.close());
}
