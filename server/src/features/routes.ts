import type { Route } from '../http/route.js';
import { authRoutes } from './auth/routes.js';
import { eventRoutes } from './events/routes.js';
import { healthRoutes } from './health/routes.js';
import { socialSignInRoutes } from './social-sign-in/routes.js';
import { userRoutes } from './users/routes.js';

/** Every route of the API, in alphabetical order of feature. */
export const routes: Route[] = [
  ...authRoutes,
  ...eventRoutes,
  ...healthRoutes,
  ...socialSignInRoutes,
  ...userRoutes,
];
