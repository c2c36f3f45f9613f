import type { ByteChannel, CameraLinkService, CommandChannel } from '@/lib/services/camera-link';
import { encodeUint16 } from './bytes';
import { CameraConnectionError } from './errors';
import { encodePacket, PacketStream, readPacketBody } from './packet-stream';
import {
  encodeRequest,
  readAddedHandles,
  readResponseCode,
  type PtpRequest,
  type PtpTransport,
} from './transport';

type TransactionRunner = PtpTransport['runTransaction'];

const CONTAINER_TYPES = { command: 1, data: 2, response: 3, event: 4 };
const HEADER_BYTE_COUNT = 12;
/** Counted from the type field, which the code and the transaction ID follow. */
const PAYLOAD_OFFSET = 8;

function encodeCommand(request: PtpRequest): number[] {
  return [...encodeUint16(CONTAINER_TYPES.command), ...encodeRequest(request)];
}

function createBulkRunner(channel: ByteChannel): TransactionRunner {
  const stream = new PacketStream(channel);
  return async (request) => {
    await stream.writePacket(encodeCommand(request));
    let data: Uint8Array = new Uint8Array();
    for (;;) {
      const container = await stream.readPacket();
      const type = container.readUint16();
      if (type === CONTAINER_TYPES.data) data = container.skipToOffset(PAYLOAD_OFFSET).readBytes();
      if (type === CONTAINER_TYPES.response) {
        return { responseCode: readResponseCode(container, request), data };
      }
    }
  };
}

function createRelayRunner(channel: CommandChannel): TransactionRunner {
  return async (request) => {
    const { data, response } = await channel.sendCommand(encodePacket(encodeCommand(request)));
    const container = readPacketBody(response);
    container.readUint16(); // Container type
    // The system substitutes its own transaction ID, so the response's is not compared.
    return { responseCode: container.readUint16(), data };
  };
}

export async function openUsbTransport(link: CameraLinkService): Promise<PtpTransport> {
  const addedHandles: number[] = [];
  const connection = await link.openCable((bytes) => {
    const container = readPacketBody(bytes);
    if (bytes.length >= HEADER_BYTE_COUNT && container.readUint16() === CONTAINER_TYPES.event) {
      addedHandles.push(...readAddedHandles(container));
    }
  });
  if (!('channel' in connection)) throw new CameraConnectionError(connection.kind);

  const { kind, channel } = connection;
  return {
    isSessionManaged: kind === 'relay',
    addedHandles,
    runTransaction: kind === 'relay' ? createRelayRunner(channel) : createBulkRunner(channel),
    close: () => channel.close(),
  };
}
