import { openScriptedDriver } from '@/test/support/ptp';

afterEach(() => jest.useRealTimers());

describe('the standard driver', () => {
  it('advances by the bytes received, not those requested', async () => {
    const { requests, readObject } = await openScriptedDriver('Fujifilm', {
      0x101b: ['aabb', 'ccddee'],
    });

    expect(await readObject({ handle: 7 }, 5)).toBe('aabbccddee');
    expect(requests).toEqual([
      [0x101b, 7, 0, 5],
      [0x101b, 7, 2, 3],
    ]);
  });

  it('requests at most 1 MiB, and rejects an object that ends early', async () => {
    const { requests, readObject } = await openScriptedDriver('Fujifilm', { 0x101b: [] });

    await expect(readObject({ handle: 7 }, 9_000_000)).rejects.toMatchObject({
      responseCode: 0x2007,
    });
    expect(requests).toEqual([[0x101b, 7, 0, 0x10_0000]]);
  });

  it('reads the whole object from a camera without ranges', async () => {
    const { readObject } = await openScriptedDriver('Fujifilm', { 0x1009: ['aabb'] });

    expect(await readObject({ handle: 7 }, 2)).toBe('aabb');
  });

  it('waits for a busy camera', async () => {
    const { readObject } = await openScriptedDriver('Fujifilm', { 0x101b: [0x2019, 'aabb'] });

    expect(await readObject({ handle: 7 }, 2)).toBe('aabb');
  });

  it('reads the clock without its tenths', async () => {
    const dateString =
      '12 3200 3000 3200 3600 3100 3000 3000 3400 5400 3000 3800 3300 3000 3000 3000 2e00 3000 0000';
    const { driver } = await openScriptedDriver('Fujifilm', { 0x1015: [dateString] });

    expect(await driver.getClockTime()).toBe('20261004T083000');
  });
});

describe('the Canon driver', () => {
  const END_RECORD = '08000000 00000000';

  function openCanon(responses) {
    return openScriptedDriver('Canon Inc.', { 0x9114: [], 0x9115: [], 0x9116: [], ...responses });
  }

  it('turns on remote mode and events', async () => {
    expect((await openCanon()).requests).toEqual([
      [0x9114, 1],
      [0x9115, 1],
    ]);
  });

  it.each(['81c1', 'a7c1', 'b6c1'])(
    'finds the handle in event %s behind a property change',
    async (eventCode) => {
      const records = `10000000 89c10000 01d10000 20000000  14000000 ${eventCode}0000 a1009091 01000200 01380000  ${END_RECORD}`;
      const { driver } = await openCanon({ 0x9116: [records] });

      expect(await driver.pollObjects()).toEqual([{ handle: 0x9190_00a1 }]);
    },
  );

  it('takes the size and name of a host-only frame from its event', async () => {
    const record =
      '24000000 86c10000 05000000 01380000 00000000 40420f00 00000000 412e4a50 47000000';
    const { driver } = await openCanon({ 0x9116: [record + END_RECORD] });

    expect(await driver.pollObjects()).toMatchObject([
      { handle: 5, info: { filename: 'A.JPG', sizeBytes: 1_000_000 }, isOnlyCopy: true },
    ]);
  });

  it('acknowledges a host-only frame after its last byte', async () => {
    const { requests, readObject } = await openCanon({ 0x9107: ['aabb'], 0x9117: [] });

    await readObject({ handle: 5, isBuffered: true }, 2);

    expect(requests.slice(2)).toEqual([
      [0x9107, 5, 0, 2],
      [0x9117, 5],
    ]);
  });

  it('keeps the camera on after ten seconds', async () => {
    jest.useFakeTimers();
    const { driver, requests } = await openCanon({ 0x911d: [] });
    await driver.pollObjects();

    jest.advanceTimersByTime(10_000);
    await driver.pollObjects();

    expect(requests.slice(2)).toEqual([[0x9116], [0x911d], [0x9116]]);
  });

  it('rejects a record whose size is below its header', async () => {
    const { driver } = await openCanon({ 0x9116: ['00000000 81c10000'] });

    await expect(driver.pollObjects()).rejects.toThrow(RangeError);
  });
});

describe('the Nikon driver', () => {
  it('finds the card objects in GetEvent', async () => {
    const { driver } = await openScriptedDriver('Nikon Corporation', {
      0x90c7: ['0200 0640 07500000 0240 2a00192b'],
    });

    expect(await driver.pollObjects()).toEqual([{ handle: 0x2b19_002a }]);
  });

  it('prefers GetEventEx, whose entries count their parameters', async () => {
    const { driver } = await openScriptedDriver('NIKON', {
      0x90c7: [],
      0x941c: ['02000000 0640 0200 07500000 01000000 0240 0100 09000000'],
    });

    expect(await driver.pollObjects()).toEqual([{ handle: 9 }]);
  });

  it('gives an object in memory its default handle', async () => {
    const { driver } = await openScriptedDriver('Nikon', { 0x90c7: ['0100 01c1 00000000'] });

    expect(await driver.pollObjects()).toEqual([
      { handle: 0xffff_0001, isBuffered: true, isOnlyCopy: true },
    ]);
  });
});

describe('the Sony driver', () => {
  const DEVICE_INFO = '2c01 01000000 15d2';

  /** An enumeration with a second list, a string, a range, and the two properties in question. */
  function encodeProperties({
    objectsInMemory = '0180',
    destination = '1100',
    battery = '40',
  } = {}) {
    return `05000000 00000000
      0550 0400 01 01 0200 0400 02 0200 0200 0400 0100 0400
      23d2 ffff 00 01 00 02 4100 0000 00
      18d2 0100 00 02 ff ${battery} 01 ff 64 01
      22d2 0400 01 01 0000 ${destination} 02 0200 0100 1100
      15d2 0400 00 01 0000 ${objectsInMemory} 00`;
  }

  function openSony(responses) {
    return openScriptedDriver('Sony Corporation', {
      0x9201: [],
      0x9202: [DEVICE_INFO],
      ...responses,
    });
  }

  it('repeats the handshake until the camera lists its codes', async () => {
    const { requests } = await openSony({ 0x9202: ['', DEVICE_INFO] });

    expect(requests).toEqual([
      [0x9201, 1, 0, 0],
      [0x9201, 2, 0, 0],
      [0x9202, 0x12c, 1],
      [0x9202, 0x12c, 1],
      [0x9201, 3, 0, 0],
    ]);
  });

  it.each([
    ['1100', false],
    ['0100', true],
  ])(
    'announces a frame with destination %s as the only copy: %s',
    async (destination, isOnlyCopy) => {
      const { driver } = await openSony({ 0x9209: [encodeProperties({ destination })] });

      expect(await driver.pollObjects()).toEqual([
        { handle: 0xffff_c001, isBuffered: true, isOnlyCopy },
      ]);
    },
  );

  it('does not announce a frame that is still being written', async () => {
    const { driver } = await openSony({ 0x9209: [encodeProperties({ objectsInMemory: '0100' })] });

    expect(await driver.pollObjects()).toEqual([]);
  });

  it('announces the fixed handle again only after a read', async () => {
    const { driver, readObject } = await openSony({
      0x1009: ['aa'],
      0x9209: Array(3).fill(encodeProperties()),
    });
    const [object] = await driver.pollObjects();
    expect(await driver.pollObjects()).toEqual([]);

    await readObject(object, 1);

    expect(await driver.pollObjects()).toEqual([object]);
  });

  it.each([
    ['40', 64],
    ['ff', null],
  ])('reads battery level %s as %s', async (battery, expectedPercent) => {
    const { driver } = await openSony({ 0x9209: [encodeProperties({ battery })] });

    expect(await driver.getBatteryPercent()).toBe(expectedPercent);
  });
});
