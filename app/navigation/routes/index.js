import { accountRoutes } from './account';
import { catalogRoutes } from './catalog';
import { creditRoutes } from './credit';
import { dealerRoutes } from './dealer';
import { dealsRoutes } from './deals';
import { documentsRoutes } from './documents';
import { exploreRoutes } from './explore';
import { moderationRoutes } from './moderation';
import { sellRoutes } from './sell';

/** Each is `{ name, path, component, isPublic?, options? }`. Others ask a guest to sign in. */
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
