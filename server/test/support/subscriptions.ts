import { TEST_RECEIPT } from '../../dev/stand-ins/memory-billing-service.js';

/** Gives `user` a subscription in `status`, and returns `user`. */
export async function subscribeUser(server, user, status = 'active') {
  server.context.billingService.setStatus(user.id, status);
  await user.api.post('/subscription/restore').send({ receipt: TEST_RECEIPT }).expect(200);
  return user;
}
