import { listFailingMails } from '../mail/outbox.js';
import { requireAdmin } from '../users/admin.js';
import { listAllUsers } from '../users/users.js';

export const teamRoutes = [
  {
    method: 'GET',
    path: '/team',
    guard: requireAdmin,
    handle: (context) => ({
      users: listAllUsers(context),
      ...context.backups.getStatus(),
      failingMails: listFailingMails(context),
    }),
  },
];
