import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { EXPECTATIONS } from './expectations.js';
import { buildRequest, operations, sendRequest } from './operations.js';
import { createCapableUser, createResources } from './resources.js';

const server = await startTestServer();
const resources = await createResources(server);
const { ids, owner } = resources;

const OWNER_PATHS = [
  `/runs/${ids.runs}/art`,
  '/me',
  '/alerts',
  '/orders',
  '/presets',
  '/runs/changes',
  '/withdrawals',
  '/me/events',
  '/me/clubs',
  `/events/${ids.events}/gallery`,
  `/events/${ids.events}/team`,
  `/posts/${ids.posts}`,
  `/posts/${ids.posts}/comments`,
];

/** The owner's data, without signatures and the counts that other users may change. */
async function readOwnerData() {
  const responses = await Promise.all(OWNER_PATHS.map((path) => owner.api.get(path).expect(200)));
  return responses.map(({ text }) => text.replace(/\?expires=[^"]+|"(like|member)Count":\d+/g, ''));
}

const initialOwnerData = await readOwnerData();

it('has an expectation for every route', () => {
  expect(Object.keys(EXPECTATIONS).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(operations)('$operationId', (operation) => {
  const expectation = EXPECTATIONS[operation.operationId];

  it('responds as expected without a token', async () => {
    const { status } = await sendRequest(server, operation, buildRequest(operation, resources));

    expect(status).toBe(expectation.anonymousStatus);
  });

  it('neither shows nor changes the owner’s data for an unrelated user', async () => {
    const { token } = await createCapableUser(server);

    const { status, text } = await sendRequest(
      server,
      operation,
      buildRequest(operation, resources),
      token,
    );

    // An error message may repeat an id from the request.
    const privateValues = [
      ...resources.secrets,
      ...(status < 400 ? Object.values(resources.privateIds) : []),
    ];
    expect(status, text).toBe(expectation.unrelatedStatus);
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
    expect(await readOwnerData()).toEqual(initialOwnerData);
  });
});
