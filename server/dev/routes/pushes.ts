import { Router } from 'express';
import { sessionAccess } from '../../src/http/access.js';
import type { DevContext } from '../dev-context.js';

/** Lists the pushes that the stand-in recorded for the caller. */
export function createPushRouter(context: DevContext): Router {
  return Router().get('/pushes', async (request, response) => {
    const { user } = await sessionAccess.identifyCaller(context, request);
    response.json({ items: context.pushService.listPushes(user.id) });
  });
}
