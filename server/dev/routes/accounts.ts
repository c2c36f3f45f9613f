import { json, Router } from 'express';
import { z } from 'zod';
import { createSession } from '../../src/features/auth/sessions.js';
import { emailSchema, userChangesSchema } from '../../src/features/users/schemas.js';
import type { DevContext } from '../dev-context.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';

const testEmailSchema = emailSchema.endsWith('.test');

const testLoginSchema = userChangesSchema
  .pick({ displayName: true, roles: true })
  .required()
  .extend({ email: testEmailSchema });

/** Test logins and the mail inbox. Both serve only addresses in the reserved `.test` domain. */
export function createAccountRouter(context: DevContext): Router {
  const router = Router();

  router.get('/accounts', (_request, response) => {
    response.json(Object.values(TEST_ACCOUNTS));
  });

  router.post('/sessions', json(), async (request, response) => {
    const user = await findOrCreateTestUser(context, testLoginSchema.parse(request.body));
    response.json(await createSession(context, user));
  });

  router.get('/sign-in-code', (request, response) => {
    const { email } = z.object({ email: testEmailSchema }).parse(request.query);
    response.json({ code: context.mailer.findLatestCode(email) ?? null });
  });

  return router;
}
