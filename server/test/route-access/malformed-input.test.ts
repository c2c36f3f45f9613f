import { cloneDeep, flattenObject } from 'es-toolkit';
import { set as setByPath } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/rate-limits.js';
import { startTestServer } from '../support/test-server.js';
import { buildRequest, operations, sendRequest } from './operations.js';
import { createCapableUser, createResources } from './resources.js';

const server = await startTestServer();
const resources = await createResources(server);

const MAX_REQUEST_COUNT = 120;

const HEADER_VALUES = [
  '',
  '-1',
  '1.5',
  '1e308',
  '99999999999999999999',
  '%',
  'a b,c',
  'a'.repeat(5000),
];
const TEXT_VALUES = [
  ...HEADER_VALUES,
  '\0',
  '\ud800',
  "'; --",
  '\\',
  '0000-00-00',
  '0000-01',
  '9999-12-31',
  'bnVsbA',
  'WyJhIiwxXQ',
];
const JSON_VALUES = [
  ...TEXT_VALUES,
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [null],
  {},
];

/** Every replacement of one parameter or body field by a malformed value. */
function listMutations({ parameters, mediaType }, { body }) {
  const fields = parameters.map((parameter) => [
    `${parameter.in}.${parameter.name}`,
    parameter.in === 'header' ? HEADER_VALUES : TEXT_VALUES,
  ]);
  if (mediaType === 'application/json')
    fields.push(
      ...['body', ...Object.keys(flattenObject({ body }))].map((field) => [field, JSON_VALUES]),
    );
  else if (mediaType) fields.push(['body', TEXT_VALUES]);
  return fields.flatMap(([field, values]) => values.map((value) => ({ field, value })));
}

it.each(operations.filter(({ parameters, mediaType }) => parameters.length > 0 || mediaType))(
  '$operationId accepts a changed value or refuses it with a 4xx and a code',
  async (operation) => {
    const validRequest = buildRequest(operation, resources);
    const mutations = listMutations(operation, validRequest);
    const length = Math.min(mutations.length, MAX_REQUEST_COUNT);
    const [sampledMutations] = fc.sample(
      fc.subarray(mutations, { minLength: length, maxLength: length }),
      { seed: 1, numRuns: 1 },
    );

    for (const { field, value } of sampledMutations) {
      await server.database.delete(rateLimits);
      const request = setByPath(cloneDeep(validRequest), field, value);

      // A request that deletes the owner would leave nothing for the remaining routes.
      const { token } =
        operation.operationId === 'deleteAccount'
          ? await createCapableUser(server)
          : resources.owner;

      const { status, text } = await sendRequest(server, operation, request, token);

      const description = `${field} = ${JSON.stringify(value).slice(0, 40)}`;
      expect(status, description).toBeLessThan(500);
      if (status >= 400 && operation.method !== 'head')
        expect(text, description).toMatch(/^{"code":"\w+"/);
    }
  },
);
