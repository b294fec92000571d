import { Hono } from 'hono';
import { authRoutes } from './features/accounts/auth-routes.ts';
import { accountRoutes } from './features/accounts/routes.ts';
import { breedingRoutes } from './features/breeding/routes.ts';
import { careRoutes } from './features/care/routes.ts';
import { dogRoutes } from './features/dogs/routes.ts';
import { mediaFileRoutes, mediaRoutes } from './features/media/routes.ts';
import { meetRoutes } from './features/meets/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { outingRoutes } from './features/outings/routes.ts';
import { pedigreeRoutes } from './features/pedigree/routes.ts';
import { placeRoutes } from './features/places/routes.ts';
import { removalRoutes } from './features/removal/routes.ts';
import { resultRoutes } from './features/results/routes.ts';
import { seasonRoutes } from './features/seasons/routes.ts';
import { socialRoutes } from './features/social/routes.ts';
import { teamRoutes } from './features/teams/routes.ts';
import { transferRoutes } from './features/transfer/routes.ts';
import type { ApiEnv } from './http/api-env.ts';
import { requireSession } from './http/require-session.ts';

export const api = new Hono<ApiEnv>()
  .route('/', authRoutes)
  .route('/', mediaFileRoutes)
  // Every route mounted below needs a session.
  .use(requireSession)
  .route('/', accountRoutes)
  .route('/', placeRoutes)
  .route('/', notificationRoutes)
  .route('/', mediaRoutes)
  .route('/', dogRoutes)
  .route('/', pedigreeRoutes)
  .route('/', resultRoutes)
  .route('/', breedingRoutes)
  .route('/', careRoutes)
  .route('/', teamRoutes)
  .route('/', meetRoutes)
  .route('/', transferRoutes)
  .route('/', removalRoutes)
  .route('/', outingRoutes)
  .route('/', socialRoutes)
  .route('/', seasonRoutes);

/** The only export that the app imports. */
export type Api = typeof api;
