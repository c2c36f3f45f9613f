import type { DeviceInfo } from '../datasets';
import type { PtpClient } from '../ptp-client';
import { CANON_OPERATIONS, openCanonDriver } from './canon';
import type { CameraDriver } from './driver';
import { createNikonDriver, NIKON_OPERATIONS } from './nikon';
import { openSonyDriver, SONY_OPERATIONS } from './sony';
import { createStandardDriver } from './standard';

/** Vendor codes collide and the extension ID is often Microsoft's, so the manufacturer decides. */
export async function openDriver(client: PtpClient, device: DeviceInfo): Promise<CameraDriver> {
  function matchesVendor(manufacturerPattern: RegExp, ...operationCodes: number[]): boolean {
    return (
      manufacturerPattern.test(device.manufacturer) &&
      operationCodes.some((code) => device.operationCodes.includes(code))
    );
  }

  if (matchesVendor(/canon/i, CANON_OPERATIONS.getEvent)) return openCanonDriver(client, device);
  if (matchesVendor(/sony/i, SONY_OPERATIONS.connect)) return openSonyDriver(client, device);
  if (matchesVendor(/nikon/i, NIKON_OPERATIONS.getEvent, NIKON_OPERATIONS.getEventEx)) {
    return createNikonDriver(client, device);
  }
  return createStandardDriver(client, device);
}
