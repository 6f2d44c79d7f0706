import { accountRoutes } from './accounts/routes.js';
import { actionItemRoutes } from './actions/routes.js';
import { authRoutes } from './auth/routes.js';
import { exportRoutes } from './export/routes.js';
import { invitationRoutes } from './invitations/routes.js';
import { noteRoutes } from './notes/routes.js';
import { searchRoutes } from './search/routes.js';
import { templateRoutes } from './templates/routes.js';
import { userRoutes } from './users/routes.js';

const healthRoute = {
  method: 'GET',
  path: '/health',
  isPublic: true,
  handle: ({ db }) => ({ status: db.getValue(`SELECT 'ok'`) }),
};

/** Every route descriptor of the API. */
export const routes = [
  healthRoute,
  ...accountRoutes,
  ...actionItemRoutes,
  ...authRoutes,
  ...exportRoutes,
  ...invitationRoutes,
  ...noteRoutes,
  ...searchRoutes,
  ...templateRoutes,
  ...userRoutes,
];
