import { accountRoutes } from './accounts/routes.js';
import { actionItemRoutes } from './actions/routes.js';
import { agendaRoutes } from './agenda/routes.js';
import { authRoutes } from './auth/routes.js';
import { detailRoutes } from './detail/routes.js';
import { exportRoutes } from './export/routes.js';
import { feedRoutes } from './feed/routes.js';
import { invitationRoutes } from './invitations/routes.js';
import { participantRoutes } from './meetings/participantRoutes.js';
import { meetingRoutes } from './meetings/routes.js';
import { noteRoutes } from './notes/routes.js';
import { occurrenceRoutes } from './occurrences/routes.js';
import { preferenceRoutes } from './preferences/routes.js';
import { recapRoutes } from './recap/routes.js';
import { searchRoutes } from './search/routes.js';
import { teamRoutes } from './team/routes.js';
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
  ...agendaRoutes,
  ...authRoutes,
  ...detailRoutes,
  ...exportRoutes,
  ...feedRoutes,
  ...invitationRoutes,
  ...participantRoutes,
  ...meetingRoutes,
  ...noteRoutes,
  ...occurrenceRoutes,
  ...preferenceRoutes,
  ...recapRoutes,
  ...searchRoutes,
  ...teamRoutes,
  ...templateRoutes,
  ...userRoutes,
];
