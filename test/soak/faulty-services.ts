import { setImmediate } from 'node:timers/promises';
import { delay } from 'es-toolkit';
import { createFakeNetwork } from '../support/fake-api';
import { createTestServices } from '../support/services';

const CUT_TRANSFER_PROBABILITY = 0.05;
const LOST_RESPONSE_PROBABILITY = 0.01;
const FILE_LATENCY_MS = 10;

/** Real HTTP, of which some transfers are cut short and some responses lost. */
function createFaultyNetwork(files, drawFault) {
  const network = { ...createFakeNetwork(), hasRoute: true };

  network.sendRequest = async (request, signal) => {
    if (!network.hasRoute) throw new TypeError('No route to host');
    const response = await fetch(request, { signal });
    if (!network.hasRoute || drawFault('lost responses', LOST_RESPONSE_PROBABILITY)) {
      throw new TypeError('The response was lost');
    }
    return response;
  };

  network.sendFile = async (request, { uri, offset }, signal) => {
    const bytes = files.contents.get(uri).subarray(offset);
    const isCut = drawFault('cut transfers', CUT_TRANSFER_PROBABILITY);
    const body = isCut ? bytes.subarray(0, bytes.length / 2) : bytes;
    const response = await network.sendRequest(new Request(request, { body }), signal);
    if (isCut) throw new TypeError('The connection was reset');
    return response;
  };
  return network;
}

/** Test services whose storage takes time, so that a fault can strike between any two steps. */
export function createFaultyServices(apiUrl, drawFault) {
  const { files, sqlite, ...services } = createTestServices({ apiUrl });
  return {
    ...services,
    network: createFaultyNetwork(files, drawFault),
    files: {
      ...files,
      appendBytes: (key, bytes) => files.appendBytes(key, bytes).then(() => delay(FILE_LATENCY_MS)),
      storeFile: (uri, key) => files.storeFile(uri, key).then(() => delay(FILE_LATENCY_MS)),
    },
    sqlite: {
      async openDatabase(name) {
        const connection = await sqlite.openDatabase(name);
        return {
          runStatement: (sql, params) => connection.runStatement(sql, params).then(setImmediate),
        };
      },
    },
  };
}
