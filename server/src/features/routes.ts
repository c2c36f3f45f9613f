import type { Route } from '../http/route.js';
import { alertRoutes } from './alerts/routes.js';
import { authRoutes } from './auth/routes.js';
import { correctionRoutes } from './corrections/routes.js';
import { eventRoutes } from './events/routes.js';
import { healthRoutes } from './health/routes.js';
import { linkRoutes } from './links/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { photoRoutes } from './photos/routes.js';
import { searchRoutes } from './search/routes.js';
import { runRoutes } from './runs/routes.js';
import { socialSignInRoutes } from './social-sign-in/routes.js';
import { uploadRoutes } from './uploads/routes.js';
import { userRoutes } from './users/routes.js';

/** Every route of the API, in alphabetical order of feature. */
export const routes: Route[] = [
  ...alertRoutes,
  ...authRoutes,
  ...correctionRoutes,
  ...eventRoutes,
  ...healthRoutes,
  ...linkRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...runRoutes,
  ...searchRoutes,
  ...socialSignInRoutes,
  ...uploadRoutes,
  ...userRoutes,
];
