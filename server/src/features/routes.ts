import type { Route } from '../http/route.js';
import { accountDeletionRoutes } from './account-deletion/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { authRoutes } from './auth/routes.js';
import { challengeRoutes } from './challenges/routes.js';
import { clubRoutes } from './clubs/routes.js';
import { commentRoutes } from './comments/routes.js';
import { correctionRoutes } from './corrections/routes.js';
import { earningsRoutes } from './earnings/routes.js';
import { eventRoutes } from './events/routes.js';
import { goalRoutes } from './goals/routes.js';
import { healthRoutes } from './health/routes.js';
import { linkRoutes } from './links/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { orderRoutes } from './orders/routes.js';
import { peopleRoutes } from './people/routes.js';
import { photoRoutes } from './photos/routes.js';
import { postRoutes } from './posts/routes.js';
import { presetRoutes } from './presets/routes.js';
import { purchaseRoutes } from './purchases/routes.js';
import { reportRoutes } from './reports/routes.js';
import { runArtRoutes } from './run-art/routes.js';
import { runRoutes } from './runs/routes.js';
import { searchRoutes } from './search/routes.js';
import { socialSignInRoutes } from './social-sign-in/routes.js';
import { subscriptionRoutes } from './subscriptions/routes.js';
import { teamRoutes } from './teams/routes.js';
import { territoryRoutes } from './territory/routes.js';
import { uploadRoutes } from './uploads/routes.js';
import { userRoutes } from './users/routes.js';
import { withdrawalRoutes } from './withdrawals/routes.js';
import { workoutRoutes } from './workouts/routes.js';

/** Every route of the API, in alphabetical order of feature. */
export const routes: Route[] = [
  ...accountDeletionRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...challengeRoutes,
  ...clubRoutes,
  ...commentRoutes,
  ...correctionRoutes,
  ...earningsRoutes,
  ...eventRoutes,
  ...goalRoutes,
  ...healthRoutes,
  ...linkRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...peopleRoutes,
  ...photoRoutes,
  ...postRoutes,
  ...presetRoutes,
  ...purchaseRoutes,
  ...reportRoutes,
  ...runArtRoutes,
  ...runRoutes,
  ...searchRoutes,
  ...socialSignInRoutes,
  ...subscriptionRoutes,
  ...teamRoutes,
  ...territoryRoutes,
  ...uploadRoutes,
  ...userRoutes,
  ...withdrawalRoutes,
  ...workoutRoutes,
];
