import { Semaphore } from 'async-mutex';
import { range } from 'es-toolkit';
import { PTP_IP_PORT } from '@/lib/ptp/ip-transport';
import type { CameraLinkService } from '@/lib/services/camera-link';

/** A larger subnet is searched only in the 256 addresses around the phone's own. */
const MIN_PREFIX_LENGTH = 24;
const PROBE_TIMEOUT_S = 2;
/** On Android each probe blocks one of the 64 threads that all native I/O shares. */
const MAX_PROBE_COUNT = 48;

/** Returns the other hosts of `subnet`, which is the phone's address and its prefix length. */
export function listNeighborHosts(subnet: string): string[] {
  const [ownHost = '', prefixLength] = subnet.split('/');
  const networkOctets = ownHost.split('.');
  const ownOctet = Number(networkOctets.pop());
  const addressCount = 2 ** (32 - Math.max(Number(prefixLength), MIN_PREFIX_LENGTH));
  const firstOctet = ownOctet - (ownOctet % addressCount);
  // The first address names the subnet, and the last one is its broadcast address.
  return range(firstOctet + 1, firstOctet + addressCount - 1)
    .filter((octet) => octet !== ownOctet)
    .map((octet) => [...networkOctets, octet].join('.'));
}

/** Sends no bytes, so that somebody else's camera on the network gets no pairing request. */
async function isPtpPortOpen(cameraLink: CameraLinkService, host: string): Promise<boolean> {
  const channel = await cameraLink.openSocket(host, PTP_IP_PORT, PROBE_TIMEOUT_S).catch(() => null);
  channel?.close();
  return channel !== null;
}

/** Returns the addresses of the cameras on this phone's hotspot and Wi-Fi network. */
export async function findCameraHosts(cameraLink: CameraLinkService): Promise<string[]> {
  const hosts = (await cameraLink.listLocalSubnets()).flatMap(listNeighborHosts);
  const semaphore = new Semaphore(MAX_PROBE_COUNT);
  const results = await Promise.all(
    hosts.map((host) => semaphore.runExclusive(() => isPtpPortOpen(cameraLink, host))),
  );
  return hosts.filter((_host, index) => results[index]);
}
