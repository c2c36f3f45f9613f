import { enforceTimeout, waitForDelay } from '@/lib/background/timers';
import type { AppServices } from '@/lib/services/app-services';
import type { ByteChannel } from '@/lib/services/camera-link';
import { concatBytes, encodeUint16, encodeUint32, type ByteReader } from './bytes';
import { CameraConnectionError } from './errors';
import { PacketStream } from './packet-stream';
import {
  encodeRequest,
  readAddedHandles,
  readResponseCode,
  type PtpRequest,
  type PtpResponse,
  type PtpTransport,
} from './transport';

interface IpConnectionOptions {
  host: string;
  /** A UUID. The camera remembers its pairing by this value. */
  initiatorId: string;
  /** Cancels the handshake. */
  signal: AbortSignal;
  /** The camera has not accepted at once, so it may be asking its user to confirm. */
  onPairing(): void;
}

export const PTP_IP_PORT = 15740;

const PACKET_TYPES = {
  initCommandRequest: 1,
  initCommandAck: 2,
  initEventRequest: 3,
  initEventAck: 4,
  initFail: 5,
  operationRequest: 6,
  operationResponse: 7,
  event: 8,
  data: 10,
  endData: 12,
  probeRequest: 13,
  probeResponse: 14,
};

const INITIATOR_NAME = 'Splitframe';
const PROTOCOL_VERSION = 0x0001_0000;
const DATA_IN_PHASE = 1;
const BUSY_FAILURE_REASON = 2;
const CONNECT_TIMEOUT_S = 5;
const EVENT_ACK_TIMEOUT_MS = 10_000;
const PAIRING_PROMPT_DELAY_MS = 500;
const PAIRING_TIMEOUT_MS = 60_000;
/** A camera can refuse the second connection for a moment after it accepts the first. */
const EVENT_CONNECTION_RETRY_DELAY_MS = 100;

function encodeInitCommand(initiatorId: string): number[] {
  const guid = (initiatorId.match(/[\da-f]{2}/gi) ?? []).map((pair) => parseInt(pair, 16));
  const name = [...`${INITIATOR_NAME}\0`].flatMap((letter) => encodeUint16(letter.charCodeAt(0)));
  return [
    ...encodeUint32(PACKET_TYPES.initCommandRequest),
    ...guid,
    ...name,
    ...encodeUint32(PROTOCOL_VERSION),
  ];
}

async function readAcknowledgement(
  stream: PacketStream,
  expectedType: number,
): Promise<ByteReader> {
  const packet = await stream.readPacket();
  const type = packet.readUint32();
  if (type === PACKET_TYPES.initFail) {
    const isBusy = packet.readUint32() === BUSY_FAILURE_REASON;
    throw new CameraConnectionError(isBusy ? 'cameraBusy' : 'pairingRejected');
  }
  if (type !== expectedType)
    throw new Error(`Expected packet type ${expectedType}, received ${type}`);
  return packet;
}

async function runTransaction(stream: PacketStream, request: PtpRequest): Promise<PtpResponse> {
  await stream.writePacket([
    ...[PACKET_TYPES.operationRequest, DATA_IN_PHASE].flatMap(encodeUint32),
    ...encodeRequest(request),
  ]);
  const chunks: Uint8Array[] = [];
  for (;;) {
    const packet = await stream.readPacket();
    const type = packet.readUint32();
    if (type === PACKET_TYPES.operationResponse) {
      return { responseCode: readResponseCode(packet, request), data: concatBytes(chunks) };
    }
    if (type === PACKET_TYPES.data || type === PACKET_TYPES.endData) {
      packet.readUint32(); // Transaction ID
      chunks.push(packet.readBytes());
    }
  }
}

/** Rejects when the event connection closes. */
async function receiveEvents(stream: PacketStream, addedHandles: number[]): Promise<never> {
  for (;;) {
    const packet = await stream.readPacket();
    const type = packet.readUint32();
    if (type === PACKET_TYPES.event) addedHandles.push(...readAddedHandles(packet));
    if (type === PACKET_TYPES.probeRequest) {
      await stream.writePacket(encodeUint32(PACKET_TYPES.probeResponse));
    }
  }
}

/** Opens the command and event connections of PTP/IP. */
export async function openIpTransport(
  { cameraLink, background }: Pick<AppServices, 'cameraLink' | 'background'>,
  { host, initiatorId, signal, onPairing }: IpConnectionOptions,
): Promise<PtpTransport> {
  const channels: ByteChannel[] = [];
  const closeChannels = (): void => channels.forEach((channel) => channel.close());

  async function openStream(): Promise<PacketStream> {
    const channel = await cameraLink.openSocket(host, PTP_IP_PORT, CONNECT_TIMEOUT_S).catch(() => {
      throw new CameraConnectionError('noCamera');
    });
    channels.push(channel);
    if (signal.aborted) closeChannels();
    return new PacketStream(channel);
  }

  signal.addEventListener('abort', closeChannels);
  try {
    const commandStream = await openStream();
    await commandStream.writePacket(encodeInitCommand(initiatorId));
    const cancelPairingTimer = background.startTimer(onPairing, PAIRING_PROMPT_DELAY_MS);
    const commandAck = readAcknowledgement(commandStream, PACKET_TYPES.initCommandAck).finally(
      cancelPairingTimer,
    );
    const connectionNumber = (
      await enforceTimeout(background, PAIRING_TIMEOUT_MS, commandAck)
    ).readUint32();

    const eventStream = await openStream().catch(() =>
      waitForDelay(background, EVENT_CONNECTION_RETRY_DELAY_MS).then(openStream),
    );
    await eventStream.writePacket(
      [PACKET_TYPES.initEventRequest, connectionNumber].flatMap(encodeUint32),
    );
    const eventAck = readAcknowledgement(eventStream, PACKET_TYPES.initEventAck);
    await enforceTimeout(background, EVENT_ACK_TIMEOUT_MS, eventAck);

    const addedHandles: number[] = [];
    receiveEvents(eventStream, addedHandles).catch(closeChannels);
    return {
      isSessionManaged: false,
      addedHandles,
      runTransaction: (request) => runTransaction(commandStream, request),
      close: closeChannels,
    };
  } catch (error) {
    closeChannels();
    throw error;
  } finally {
    signal.removeEventListener('abort', closeChannels);
  }
}
