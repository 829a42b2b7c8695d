import { accountRoutes } from './account';
import { catalogRoutes } from './catalog';
import { creditRoutes } from './credit';
import { dealerRoutes } from './dealer';
import { dealsRoutes } from './deals';
import { documentsRoutes } from './documents';
import { exploreRoutes } from './explore';
import { moderationRoutes } from './moderation';
import { sellRoutes } from './sell';

/**
 * Each is `{ name, path, getComponent, isPublic?, options? }`. Without `isPublic`, a guest is asked
 * to sign in. With Metro's inline requires, `getComponent` evaluates a screen when it first opens.
 */
export const routes = [
  ...accountRoutes,
  ...catalogRoutes,
  ...creditRoutes,
  ...dealerRoutes,
  ...dealsRoutes,
  ...documentsRoutes,
  ...exploreRoutes,
  ...moderationRoutes,
  ...sellRoutes,
];
