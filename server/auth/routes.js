import { z } from 'zod';
import * as field from '../api/fields.js';
import { deleteSession, deleteUserSessions } from '../users/sessions.js';
import { requestCode, signIn } from './signIn.js';

export const authRoutes = [
  {
    method: 'POST',
    path: '/auth/code',
    isPublic: true,
    isSignIn: true,
    status: 202,
    body: z.object({ email: field.email }),
    handle: (context) => requestCode(context, context.body.email),
  },
  {
    method: 'POST',
    path: '/auth/session',
    isPublic: true,
    isSignIn: true,
    body: z.object({ email: field.email, code: field.string('The code') }),
    handle: (context) => signIn(context, context.body),
  },
  {
    method: 'DELETE',
    path: '/auth/session',
    query: z.object({ everywhere: field.flag('everywhere') }),
    handle(context) {
      if (context.query.everywhere) deleteUserSessions(context, context.user.id);
      else deleteSession(context, context.session);
    },
  },
];
