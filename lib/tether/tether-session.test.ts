import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { SimulatedCamera } from '@/dev/camera-simulator/simulated-camera';
import { SIMULATED_NETWORK } from '@/dev/camera-simulator/simulated-link';
import { createFakeUploadServer } from '@/test/support/fake-upload-server';
import { launchPhotoTransfers } from '@/test/support/photo-transfers';
import { createTestServices } from '@/test/support/services';
import { PHOTOGRAPHER } from '@/test/support/users';

const SETUP = {
  eventId: 'event',
  eventName: 'Riverside 10K',
  link: 'cable',
  brand: 'canon',
  host: null,
};
const HOUR_MS = 3_600_000;

let server;
let services;
let link;
let app;

function waitForIdle(durationMs = 4000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startSession(setup) {
  await app.tether.startSession({ ...SETUP, ...setup });
  await waitForIdle();
}

/** Each frame's bytes are its name. */
async function shootFrames(...names) {
  for (const name of names) link.camera.shootFrame(Buffer.from(name));
  await waitForIdle();
}

async function setPluggedIn(isPluggedIn) {
  link.setPluggedIn(isPluggedIn);
  await waitForIdle();
}

function listUploadedFrames() {
  return server.photos
    .map((photo) => photo.bytes.toString())
    .filter(Boolean)
    .sort();
}

function getState() {
  return app.tether.store.getState();
}

/** Leaves two copied frames in a paused queue. */
async function unplugDuringUploads() {
  const restoreTransfers = server.stallTransfers();
  await startSession();
  await shootFrames('a', 'b');
  await setPluggedIn(false);
  restoreTransfers();
  await waitForIdle();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  server = createFakeUploadServer();
  services = createTestServices({ network: server });
  link = services.cameraLink;
  app = await launchPhotoTransfers(services);
});

afterEach(() => jest.clearAllTimers());

describe.each(['canon', 'nikon', 'sony', 'other'])('a camera of brand %s', (brand) => {
  it.each([
    ['cable', 'bulk'],
    ['cable', 'relay'],
    ['wifi', 'sockets'],
  ])('uploads only the JPEG of a RAW+JPEG pair over %s (%s)', async (linkName, cableKind) => {
    const jpeg = randomBytes(2_500_000);
    Object.assign(link.camera, { brand, imageQuality: 'RAW+JPEG' });
    link.cableKind = cableKind;
    await startSession({ link: linkName });

    link.camera.shootFrame(jpeg);
    await waitForIdle(20_000);

    expect(server.photos.map((photo) => photo.bytes.equals(jpeg))).toEqual([true]);
    expect(getState().camera).toMatchObject({ batteryPercent: 82, unsupportedFormat: null });
  });
});

describe('the baseline', () => {
  it('publishes nothing that was on the card before', async () => {
    await shootFrames('private');

    await startSession();
    await setPluggedIn(false);
    await setPluggedIn(true);

    expect(listUploadedFrames()).toEqual([]);
  });

  it('publishes the earlier frames on request', async () => {
    await shootFrames('a', 'b');
    await startSession();

    await app.tether.includeExistingFrames('earlier');
    await waitForIdle();

    expect(listUploadedFrames()).toEqual(['a', 'b']);
  });

  it('publishes nothing from an older card that is put into the camera', async () => {
    const cameraWithOldCard = new SimulatedCamera('canon');
    cameraWithOldCard.shootFrame(Buffer.from('private'));
    await waitForIdle();
    await startSession();
    await setPluggedIn(false);

    link.camera = cameraWithOldCard;
    await setPluggedIn(true);

    expect(getState().camera.existingFrameCounts.earlier).toBe(1);
    expect(listUploadedFrames()).toEqual([]);
  });

  it.each([0, -HOUR_MS, HOUR_MS])(
    'catches up after a disconnection, with a clock %i ms off',
    async (clockOffsetMs) => {
      link.camera.clockOffsetMs = clockOffsetMs;
      await shootFrames('private');
      await startSession();
      await shootFrames('a');
      await setPluggedIn(false);
      await shootFrames('b', 'c');

      await setPluggedIn(true);

      expect(listUploadedFrames()).toEqual(['a', 'b', 'c']);
    },
  );

  it('catches up on frames shot while the app was not running', async () => {
    await startSession();
    await shootFrames('a');
    await app.killApp();
    await shootFrames('b');

    app = await launchPhotoTransfers(services);
    await waitForIdle();

    expect(listUploadedFrames()).toEqual(['a', 'b']);
  });

  it('offers the frames shot between two sessions instead of publishing them', async () => {
    await shootFrames('earlier');
    await startSession();
    await app.tether.endSession();
    await waitForIdle();
    await shootFrames('lunch');

    await startSession();

    expect(getState().camera.existingFrameCounts).toEqual({ earlier: 1, betweenSessions: 1 });
    expect(listUploadedFrames()).toEqual([]);
  });

  it('does not catch up after a break of over 12 hours', async () => {
    await startSession();
    await setPluggedIn(false);
    await shootFrames('private');
    jest.setSystemTime(Date.now() + 13 * HOUR_MS);

    await setPluggedIn(true);

    expect(getState().camera.existingFrameCounts.betweenSessions).toBe(1);
  });
});

describe('a disconnection', () => {
  it('pauses the queue', async () => {
    await unplugDuringUploads();

    expect((await app.listUploads()).map((upload) => upload.status)).toEqual(['queued', 'queued']);
  });

  it.each([
    ['the camera reconnects', () => link.setPluggedIn(true)],
    ['the user asks', () => app.uploadQueue.setPausedEvent(null)],
    ['the session ends', () => app.tether.endSession()],
  ])('lets the copied frames upload once %s', async (_name, resumeQueue) => {
    await unplugDuringUploads();

    await resumeQueue();
    await waitForIdle();

    expect(listUploadedFrames()).toEqual(['a', 'b']);
  });

  it('ends the session after an hour', async () => {
    await startSession();
    await setPluggedIn(false);

    await waitForIdle(HOUR_MS);

    expect(getState().status).toBe('idle');
  });

  it('does not pause the queue when the cause is the suspension of the app', async () => {
    await startSession();

    services.background.setSuspended(true);
    await setPluggedIn(false);

    expect(app.uploadQueue.conditions.getState().pausedEventId).toBeNull();
  });
});

describe('problems', () => {
  it.each([
    ['permissionDenied', 'cable', 'blocked'],
    ['pairingRejected', 'wifi', 'blocked'],
    ['transferRefused', 'wifi', 'searching'],
    ['noCard', 'cable', 'searching'],
  ])('reports %s over %s as %s', async (problem, linkName, status) => {
    link.camera.fault = problem;

    await startSession({ link: linkName });

    expect(getState()).toMatchObject({ status, problem });
  });

  it('starts a new session at once after pairing is cancelled', async () => {
    link.camera.fault = 'pairingPending';
    await startSession({ link: 'wifi' });
    expect(getState().status).toBe('pairing');

    await app.tether.endSession();
    await startSession({ link: 'cable' });

    expect(getState().status).toBe('connected');
  });

  it.each(['RAW', 'HEIF'])('warns when only %s arrives', async (format) => {
    link.camera.imageQuality = format;
    await startSession();

    await shootFrames('a');

    expect(getState().camera.unsupportedFormat).toBe(format);
  });

  it('reports a damaged file and copies the next one', async () => {
    await startSession();

    link.camera.shootFrame({ length: 100, subarray: () => [] });
    await shootFrames('b');

    expect(getState().camera.unreadableFrameCount).toBe(1);
    expect(listUploadedFrames()).toEqual(['b']);
  });

  it('leaves frames on the camera until a full phone has space again', async () => {
    services.files.getFreeBytes = async () => 0;
    await startSession();
    await shootFrames('a', 'b');
    expect(getState().camera.isPhoneFull).toBe(true);

    services.files.getFreeBytes = async () => 10e9;
    await waitForIdle();

    expect(listUploadedFrames()).toEqual(['a', 'b']);
  });
});

describe('Style', () => {
  async function selectPreset(status) {
    const subscription = { status, expiresAt: new Date(Date.now() + HOUR_MS).toISOString() };
    await app.runtime.session.saveUser({ ...PHOTOGRAPHER, subscription });
    app.runtime.settings.setState({ stylePresetId: 'preset' });
  }

  it('sends the preset that was selected when each frame was copied', async () => {
    server.setOnline(false);
    await startSession();
    await shootFrames('a');
    await selectPreset('active');
    await shootFrames('b');

    server.setOnline(true);
    await waitForIdle();

    expect(server.photos.map((photo) => photo.presetId)).toEqual([undefined, 'preset']);
  });

  it('sends no preset once the subscription has expired', async () => {
    await selectPreset('expired');
    await startSession();

    await shootFrames('a');

    expect(server.photos.map((photo) => photo.presetId)).toEqual([undefined]);
  });
});

describe('live progress', () => {
  it('counts the frames on sale', async () => {
    await startSession();

    await shootFrames('a', 'b');

    expect(services.liveProgress.displayed).toMatchObject({
      title: 'Riverside 10K',
      onSaleCount: 2,
      totalCount: 2,
      isOngoing: true,
    });
  });

  it('asks for the app when iOS suspends the camera', async () => {
    await startSession();

    services.background.setSuspended(true);
    await waitForIdle(10);

    expect(services.liveProgress.displayed.statusText).toBe('Open Splitframe to continue');
  });

  it('ends with the session', async () => {
    await startSession();

    await app.tether.endSession();
    await waitForIdle();

    expect(services.liveProgress.displayed.isOngoing).toBe(false);
  });

  it('names an expired session as the reason for its end', async () => {
    await startSession();

    await app.runtime.session.expireToken('token');
    await waitForIdle();

    expect(services.liveProgress.displayed).toMatchObject({
      statusText: 'Sign in to continue',
      isOngoing: false,
    });
  });
});

describe('the camera’s own network', () => {
  const WIFI_SETUP = { link: 'wifi', ...SIMULATED_NETWORK };

  it('is joined at the start of the session', async () => {
    await startSession(WIFI_SETUP);

    expect(link.hasJoinedNetwork).toBe(true);
  });

  it('is left at the end of the session', async () => {
    await startSession(WIFI_SETUP);

    await app.tether.endSession();
    await waitForIdle();

    expect(link.hasJoinedNetwork).toBe(false);
  });

  it('stays joined when a session starts while the last one is closing', async () => {
    await startSession(WIFI_SETUP);

    await app.tether.endSession();
    await Promise.all([app.tether.startSession({ ...SETUP, ...WIFI_SETUP }), waitForIdle()]);

    expect(link.hasJoinedNetwork).toBe(true);
  });

  it('starts no session with a wrong passphrase', async () => {
    await expect(startSession({ ...WIFI_SETUP, passphrase: '87654321' })).rejects.toThrow(
      "Couldn't join",
    );

    expect(getState().status).toBe('idle');
  });
});
