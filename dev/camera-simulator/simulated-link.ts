import { isEqual } from 'es-toolkit';
import { concatBytes, encodeUint16, encodeUint32 } from '@/lib/ptp/bytes';
import { OPERATIONS } from '@/lib/ptp/codes';
import { encodePacket, readPacketBody } from '@/lib/ptp/packet-stream';
import type {
  ByteChannel,
  CableConnection,
  CameraLinkService,
  CommandChannel,
} from '@/lib/services/camera-link';
import { createIpAcceptor, openUsbResponder, readRequest, serveUsb } from './framing';
import { createChannelPair } from './memory-channels';
import type { Responder, SimulatedCamera } from './simulated-camera';

export const SIMULATED_NETWORK = { ssid: 'Camera-4F2A', passphrase: '12345678' };

const HOTSPOT = { prefix: '172.20.10.', subnet: '172.20.10.1/28', cameraHost: '172.20.10.4' };

/** Stands in for the native module: `camera` on a cable, its own Wi-Fi and a hotspot, in memory. */
export class SimulatedLink implements CameraLinkService {
  /** `bulk` behaves as Android does, and `relay` as iOS does. */
  cableKind: 'bulk' | 'relay' = 'bulk';
  hasJoinedNetwork = false;

  private isPluggedIn = true;
  private readonly openChannels = new Set<{ close(): void }>();
  private readonly acceptIpConnection: (channel: ByteChannel) => void;

  constructor(readonly camera: SimulatedCamera) {
    this.acceptIpConnection = createIpAcceptor(camera);
  }

  /** Unplugging also takes the camera off the network. */
  setPluggedIn(isPluggedIn: boolean): void {
    this.isPluggedIn = isPluggedIn;
    if (!isPluggedIn) this.closeConnections();
  }

  closeConnections(): void {
    this.openChannels.forEach((channel) => channel.close());
    this.openChannels.clear();
  }

  async openCable(onEvent: (container: Uint8Array) => void): Promise<CableConnection> {
    if (!this.isPluggedIn) return { kind: 'noCamera' };
    if (this.camera.fault === 'permissionDenied') return { kind: 'permissionDenied' };
    const responder = openUsbResponder(this.camera, onEvent);
    if (this.cableKind === 'relay') return { kind: 'relay', channel: this.openRelay(responder) };

    const [channel, cameraChannel] = createChannelPair();
    this.openChannels.add(channel);
    serveUsb(responder, cameraChannel).catch(() => responder.close());
    return { kind: 'bulk', channel };
  }

  async openSocket(host: string): Promise<ByteChannel> {
    if (!this.isPluggedIn) throw new Error('The simulated camera is unplugged');
    if (host.startsWith(HOTSPOT.prefix) && host !== HOTSPOT.cameraHost)
      throw new Error(`No simulated camera listens on host ${host}`);
    const [channel, cameraChannel] = createChannelPair();
    this.openChannels.add(channel);
    this.acceptIpConnection(cameraChannel);
    return channel;
  }

  async getWifiGateway(): Promise<null> {
    return null;
  }

  async listLocalSubnets(): Promise<string[]> {
    return [HOTSPOT.subnet];
  }

  async joinNetwork(ssid: string, passphrase: string): Promise<boolean> {
    this.hasJoinedNetwork = this.isPluggedIn && isEqual({ ssid, passphrase }, SIMULATED_NETWORK);
    return this.hasJoinedNetwork;
  }

  leaveNetwork(): void {
    this.hasJoinedNetwork = false;
  }

  private openRelay(responder: Responder): CommandChannel {
    let isOpen = true;
    responder.handleOperation(OPERATIONS.openSession, [1]);
    const channel: CommandChannel = {
      async sendCommand(command) {
        if (!isOpen) throw new Error('The simulated camera is unplugged');
        const { operationCode, parameters } = readRequest(readPacketBody(command).skipToOffset(2));
        const { responseCode, data = [] } = responder.handleOperation(operationCode, parameters);
        const response = encodePacket([
          ...[3, responseCode].flatMap(encodeUint16),
          ...encodeUint32(0),
        ]);
        return { data: concatBytes([data]), response };
      },
      close() {
        isOpen = false;
        responder.close();
      },
    };
    this.openChannels.add(channel);
    return channel;
  }
}
