import { z } from 'zod';
import { TEXT_RULES } from '../../domain/text.js';
import { NotFoundError } from '../api/errors.js';
import * as field from '../api/fields.js';
import { requireAdmin } from '../users/admin.js';
import { findUser } from '../users/users.js';
import { addAccount, deactivateAccount, reactivateAccount } from './accounts.js';

export const accountRoutes = [
  {
    method: 'POST',
    path: '/users',
    status: 201,
    guard: requireAdmin,
    body: z.object({
      id: field.clientId,
      email: field.email,
      // A pasted list may have no names. The app asks for a missing name at sign-in.
      displayName: field.text({ ...TEXT_RULES.displayName, optional: true }).optional(),
    }),
    handle: (context) => addAccount(context, context.body),
  },
  {
    method: 'PATCH',
    path: '/users/:id',
    guard: requireAdmin,
    body: z.object({ active: field.boolean('Active') }),
    handle(context) {
      const { active } = context.body;
      const account = findUser(context, context.params.id);
      if (!account) throw new NotFoundError('person');
      if (account.active === active) return account;
      return active ? reactivateAccount(context, account) : deactivateAccount(context, account);
    },
  },
];
