import { afterEach, expect, it, vi } from 'vitest';
import { TEST_RECEIPT } from '../dev/stand-ins/memory-billing-service.js';
import { hasPro } from '../src/features/subscriptions/service.js';
import { DAY_MS } from './support/commerce.js';
import { createRunner } from './support/factories.js';
import { subscribeUser } from './support/subscriptions.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const serverWithoutProvider = await startTestServer({ billingService: undefined });
const { billingService } = server.context;

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function purchasePlan(user, overrides) {
  return user.api
    .post('/subscription/purchase')
    .send({ plan: 'monthly', withTrial: false, receipt: TEST_RECEIPT, ...overrides });
}

async function createSubscriber(status) {
  return subscribeUser(server, await createRunner(server), status);
}

async function getStatus(user) {
  return (await user.api.get('/me').expect(200)).body.subscription?.status;
}

it('starts a first-time subscriber on a trial', async () => {
  const runner = await createRunner(server);

  await purchasePlan(runner, { withTrial: true });

  expect(await getStatus(runner)).toBe('trial');
});

it('refuses a second trial', async () => {
  const response = await purchasePlan(await createSubscriber('expired'), { withTrial: true });

  expect(response.body.code).toBe('trial_already_used');
});

it('lets a former subscriber subscribe again', async () => {
  const runner = await createSubscriber('expired');

  await purchasePlan(runner);

  expect(await getStatus(runner)).toBe('active');
});

it('grants nothing for a receipt that the provider refuses', async () => {
  const runner = await createRunner(server);

  await purchasePlan(runner, { receipt: 'unknown' }).expect(422);

  expect(await hasPro(server.context, runner.id)).toBe(false);
});

it.each([
  ['trial', true],
  ['active', true],
  ['grace', true],
  ['expired', false],
])('treats status %s as Pro: %s', async (status, expectedEntitlement) => {
  const runner = await createSubscriber(status);

  expect(await hasPro(server.context, runner.id)).toBe(expectedEntitlement);
});

it('expires a trial that is not renewed', async () => {
  const runner = await createSubscriber('trial');

  vi.setSystemTime(Date.now() + 8 * DAY_MS);

  expect(await getStatus(runner)).toBe('expired');
});

it('learns of a renewal from the provider', async () => {
  const runner = await createSubscriber('trial');
  vi.setSystemTime(Date.now() + 8 * DAY_MS);

  billingService.setStatus(runner.id, 'active');

  expect(await getStatus(runner)).toBe('active');
});

it('learns of a revocation before the expiry date', async () => {
  const runner = await createSubscriber('active');
  billingService.setStatus(runner.id, 'expired');

  vi.setSystemTime(Date.now() + DAY_MS);

  expect(await getStatus(runner)).toBe('expired');
});

it('keeps a paid period while the provider is unreachable', async () => {
  const runner = await createSubscriber('active');
  vi.spyOn(billingService, 'getStatus').mockRejectedValue(new Error('Timeout'));

  vi.setSystemTime(Date.now() + DAY_MS);

  expect(await getStatus(runner)).toBe('active');
});

it('has nothing to restore for a new user', async () => {
  const runner = await createRunner(server);

  const response = await runner.api.post('/subscription/restore').send({ receipt: TEST_RECEIPT });

  expect(response.body.code).toBe('purchase_not_found');
});

it('responds with 503 when no provider is configured', async () => {
  const response = await purchasePlan(await createRunner(serverWithoutProvider));

  expect([response.status, response.body.code]).toEqual([503, 'billing_unavailable']);
});
