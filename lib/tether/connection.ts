import { UserFacingError } from '@/lib/api/errors';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { RESPONSES } from '@/lib/ptp/codes';
import type { DeviceInfo } from '@/lib/ptp/datasets';
import type { CameraDriver } from '@/lib/ptp/drivers/driver';
import { openDriver } from '@/lib/ptp/drivers/open-driver';
import { CameraConnectionError, hasResponseCode } from '@/lib/ptp/errors';
import { openIpTransport } from '@/lib/ptp/ip-transport';
import { PtpClient } from '@/lib/ptp/ptp-client';
import { openUsbTransport } from '@/lib/ptp/usb-transport';
import type { AppServices } from '@/lib/services/app-services';
import type { CameraProblem } from './tether-state';

export interface CameraConnection {
  client: PtpClient;
  device: DeviceInfo;
  driver: CameraDriver;
}

type LinkServices = Pick<AppServices, 'background' | 'cameraLink'>;

/** A camera's usual address on its own network, for when that network names no router. */
const DEFAULT_HOSTS: Record<TetherSetup['brand'], string> = {
  canon: '192.168.1.2',
  nikon: '192.168.1.1',
  sony: '192.168.122.1',
  other: '192.168.1.1',
};

async function findHost({ cameraLink }: LinkServices, setup: TetherSetup): Promise<string> {
  return setup.host ?? (await cameraLink.getWifiGateway()) ?? DEFAULT_HOSTS[setup.brand];
}

/** Does nothing for a set-up without an `ssid`. */
export async function joinCameraNetwork(
  { cameraLink }: LinkServices,
  { ssid, passphrase }: TetherSetup,
): Promise<void> {
  if (!ssid || (await cameraLink.joinNetwork(ssid, passphrase ?? ''))) return;
  throw new UserFacingError(
    `Couldn't join ${ssid}. Check the name and password on the camera's screen.`,
  );
}

/** Connects to the camera for the duration of `handleConnection`. */
export async function runWithCamera(
  services: LinkServices,
  {
    setup,
    ...pairing
  }: { setup: TetherSetup; initiatorId: string; signal: AbortSignal; onPairing(): void },
  handleConnection: (connection: CameraConnection) => Promise<void>,
): Promise<void> {
  const transport =
    setup.link === 'cable'
      ? await openUsbTransport(services.cameraLink)
      : await openIpTransport(services, { host: await findHost(services, setup), ...pairing });
  try {
    const client = new PtpClient(transport, services.background);
    const device = await client.openSession();
    await handleConnection({ client, device, driver: await openDriver(client, device) });
    await client.closeSession();
  } finally {
    transport.close();
  }
}

export function getCameraProblem(error: unknown, wasConnected: boolean): CameraProblem {
  if (error instanceof CameraConnectionError) return error.reason;
  if (hasResponseCode(error, RESPONSES.deviceBusy)) return 'cameraBusy';
  if (hasResponseCode(error, RESPONSES.storeNotAvailable)) return 'noCard';
  if (hasResponseCode(error, RESPONSES.accessDenied, RESPONSES.operationNotSupported))
    return 'transferRefused';
  // Unplugging shows only as a failed transaction. The next attempt tells the two apart.
  return wasConnected ? 'noCamera' : 'noResponse';
}
