import fc from 'fast-check';
import { createTetherServices } from '@/test/support/tether-services';
import { findCameraHosts, listNeighborHosts } from './discovery';

describe('listNeighborHosts', () => {
  it('omits the subnet, broadcast and own addresses', () => {
    expect(listNeighborHosts('10.0.0.10/29')).toEqual(
      [9, 11, 12, 13, 14].map((octet) => `10.0.0.${octet}`),
    );
  });

  it('never leaves the 256 addresses around the phone', () => {
    fc.assert(
      fc.property(fc.nat(255), fc.integer({ min: 8, max: 32 }), (octet, prefixLength) => {
        const hosts = listNeighborHosts(`10.1.2.${octet}/${prefixLength}`);
        expect(hosts.filter((host) => !(Number(host.replace('10.1.2.', '')) < 255))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('findCameraHosts', () => {
  it('finds the camera on the hotspot', async () => {
    expect(await findCameraHosts(createTetherServices().cameraLink)).toEqual(['172.20.10.4']);
  });

  it('finds nothing while the camera is off', async () => {
    const { cameraLink } = createTetherServices();
    cameraLink.setPluggedIn(false);

    expect(await findCameraHosts(cameraLink)).toEqual([]);
  });
});
