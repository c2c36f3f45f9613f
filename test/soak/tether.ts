/** Shoots through seeded faults with the real protocol code, queue and production server. */
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { loadavg } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import alea from 'alea';
import { Option, program } from 'commander';
import { delay, range } from 'es-toolkit';
import sharp from 'sharp';
import { countUploads } from '@/lib/uploads/upload-rows';
import { launchPhotoTransfers } from '../support/photo-transfers';
import { createFaultyServices } from './faulty-services';

const SHOT_INTERVAL_MS = 150;
const FAULT_START_PROBABILITY = 0.03;
const FAULT_END_PROBABILITY = 0.2;
const DRAIN_TIMEOUT_MS = 20 * 60_000;

const options = program
  .option('--frames <count>', 'the number of shots', Number, 1000)
  .option('--seed <text>', 'the seed of the faults', '1')
  .addOption(new Option('--brand <name>').choices(['canon', 'nikon', 'other']).default('canon'))
  .addOption(new Option('--link <name>').choices(['cable', 'wifi']).default('cable'))
  .parse()
  .opts();

const faultCounts = {};

function createFaultDrawer(getRandom) {
  return (name, probability) => {
    const isFault = getRandom() < probability;
    if (isFault) faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    return isFault;
  };
}

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Small, to spare the server's processing. Every 25th is padded to span three PTP ranges. */
async function createFrame(index) {
  const noise = { type: 'gaussian', mean: 128, sigma: 10 };
  const jpeg = await sharp({ create: { width: 192, height: 128, channels: 3, noise } })
    .withExif({ IFD0: { ImageDescription: `Frame ${index}` } })
    .jpeg()
    .toBuffer();
  return Buffer.concat([jpeg, Buffer.alloc(index % 25 === 0 ? 2_500_000 : 0, jpeg)]);
}

async function fetchJson({ apiUrl, token }, route) {
  return (
    await fetch(`${apiUrl}${route}`, { headers: { Authorization: `Bearer ${token}` } })
  ).json();
}

async function listPhotos(server, cursor) {
  const page = await fetchJson(
    server,
    `/events/${server.event.id}/gallery${cursor ? `?cursor=${cursor}` : ''}`,
  );
  return page.nextCursor
    ? [...page.items, ...(await listPhotos(server, page.nextCursor))]
    : page.items;
}

/** Returns the running app once every frame has been shot and every fault has ended. */
async function shootThroughFaults(server, services, frames) {
  const { cameraLink, network } = services;
  const getRandom = alea(options.seed);
  const drawFault = createFaultDrawer(getRandom);
  const getNextState = (name, isFaulty) =>
    isFaulty ? getRandom() >= FAULT_END_PROBABILITY : drawFault(name, FAULT_START_PROBABILITY);

  const credentials = { token: server.token, user: await fetchJson(server, '/me') };
  let app = await launchPhotoTransfers(services, credentials);
  const { brand, link } = options;
  await app.tether.startSession({
    eventId: server.event.id,
    eventName: server.event.name,
    brand,
    link,
    host: null,
  });
  while (app.tether.store.getState().status !== 'connected') await delay(10);

  let faults = {};
  async function applyFaults(nextFaults) {
    cameraLink.setPluggedIn(!nextFaults.isUnplugged);
    network.hasRoute = !nextFaults.isOffline && !nextFaults.isRouteLost;
    if (nextFaults.isOffline !== faults.isOffline) network.setOnline(!nextFaults.isOffline);
    if (nextFaults.isKilled && !faults.isKilled) await app.killApp();
    if (faults.isKilled && !nextFaults.isKilled)
      app = await launchPhotoTransfers(services, credentials);
    faults = nextFaults;
  }

  for (const frame of frames) {
    cameraLink.camera.shootFrame(frame);
    await delay(2 * SHOT_INTERVAL_MS * getRandom());
    await applyFaults({
      isUnplugged: getNextState('disconnections', faults.isUnplugged),
      isOffline: getNextState('reported network losses', faults.isOffline),
      isRouteLost: getNextState('silent network losses', faults.isRouteLost),
      isKilled: getNextState('app restarts', faults.isKilled),
    });
  }
  await applyFaults({});
  return app;
}

async function runSoak(server) {
  const startMs = Date.now();
  const frames = await Promise.all(range(options.frames).map(createFrame));
  const services = createFaultyServices(
    server.apiUrl,
    createFaultDrawer(alea(options.seed, 'network')),
  );
  const { camera } = services.cameraLink;
  Object.assign(camera, { brand: options.brand, imageQuality: 'RAW+JPEG' });
  // This frame predates the session, so it must not reach the server.
  camera.shootFrame(await createFrame(-1));
  await delay(1000);

  const app = await shootThroughFaults(server, services, frames);
  const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
  let counts;
  do {
    await delay(5000);
    counts = await countUploads(app.database, server.event.id);
  } while (counts.onSale + counts.failed < frames.length && Date.now() < deadlineMs);

  const photos = await listPhotos(server);
  const durationS = Math.round((Date.now() - startMs) / 1000);
  console.log({
    faultCounts,
    counts,
    photoCount: photos.length,
    durationS,
    loadAverage: loadavg()[0],
  });
  assert.deepEqual(counts, {
    queued: 0,
    uploading: 0,
    processing: 0,
    onSale: frames.length,
    failed: 0,
  });
  assert.deepEqual(
    photos
      .map(({ id }) => hashBytes(readFileSync(path.join(server.originalsDirectory, id))))
      .sort(),
    frames.map(hashBytes).sort(),
  );
  assert.deepEqual([...services.files.contents.keys()], [], 'Local copies remain');
  console.log(`All ${frames.length} frames are on sale once, with equal checksums.`);
}

async function main() {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'bench/serve-event.ts'], {
    cwd: 'server',
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  // The app's timers would keep this process alive.
  serverProcess.once('exit', (exitCode) => process.exit(process.exitCode ?? exitCode ?? 1));
  try {
    const [serverJson] = await once(createInterface(serverProcess.stdout), 'line');
    await runSoak(JSON.parse(serverJson));
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  } finally {
    serverProcess.stdin.end();
  }
}

void main();
