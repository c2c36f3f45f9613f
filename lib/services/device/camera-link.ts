import { cameraTether } from '@/modules/camera-tether';
import type { CameraLinkService } from '../camera-link';

export const deviceCameraLink: CameraLinkService = {
  async openCable(onEvent) {
    const kind = await cameraTether.openCable();
    if (kind === 'noCamera' || kind === 'permissionDenied') return { kind };

    const subscription = cameraTether.addListener('onCableEvent', ({ container }) =>
      onEvent(Uint8Array.from(container)),
    );
    function closeCable(): void {
      subscription.remove();
      cameraTether.closeCable();
    }

    if (kind === 'relay') {
      return {
        kind,
        channel: { sendCommand: (command) => cameraTether.sendCommand(command), close: closeCable },
      };
    }
    return {
      kind,
      channel: {
        readBytes: () => cameraTether.readCable(),
        writeBytes: (bytes) => cameraTether.writeCable(bytes),
        close: closeCable,
      },
    };
  },

  async openSocket(host, port, timeoutS) {
    const socketId = await cameraTether.openSocket(host, port, timeoutS);
    return {
      readBytes: () => cameraTether.readSocket(socketId),
      writeBytes: (bytes) => cameraTether.writeSocket(socketId, bytes),
      close: () => cameraTether.closeSocket(socketId),
    };
  },

  getWifiGateway: () => cameraTether.getWifiGateway(),
  listLocalSubnets: () => cameraTether.listLocalSubnets(),
  joinNetwork: (ssid, passphrase) => cameraTether.joinNetwork(ssid, passphrase),
  leaveNetwork: () => cameraTether.leaveNetwork(),
};
