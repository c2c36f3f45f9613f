import { expect, it } from 'vitest';
import { createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

it('changes only the fields that are sent', async () => {
  const runner = await createRunner(server);

  await runner.api.patch('/me').send({ units: 'mi' });

  expect((await runner.api.get('/me')).body).toMatchObject({
    units: 'mi',
    displayName: runner.displayName,
  });
});

it('tidies white space in a display name', async () => {
  const runner = await createRunner(server);

  const response = await runner.api.patch('/me').send({ displayName: '  Trail \n Runner ' });

  expect(response.body.displayName).toBe('Trail Runner');
});

it('ignores a field that users cannot change', async () => {
  const runner = await createRunner(server);

  const response = await runner.api.patch('/me').send({ email: 'other@splitframe.test' });

  expect(response.body.email).toBe(runner.email);
});

it.each([{ displayName: '   ' }, { displayName: 'a\0b' }, { roles: [] }, { roles: ['admin'] }])(
  'refuses %j',
  async (changes) => {
    const runner = await createRunner(server);

    expect((await runner.api.patch('/me').send(changes)).body.code).toBe('invalid_request');
  },
);
