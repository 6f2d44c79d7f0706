import { z } from 'zod';
import { TEXT_RULES } from '../../domain/text.js';
import * as field from '../api/fields.js';
import { listActiveUsers, renameUser } from './users.js';

export const userRoutes = [
  { method: 'GET', path: '/me', handle: ({ user }) => user },
  {
    method: 'PATCH',
    path: '/me',
    body: z.object({ displayName: field.text(TEXT_RULES.displayName) }),
    handle: (context) => renameUser(context, context.user.id, context.body.displayName),
  },
  { method: 'GET', path: '/users', handle: (context) => ({ users: listActiveUsers(context) }) },
];
