import { z } from 'zod';
import { createSeriesGuard } from '../access/guards.js';
import * as field from '../api/fields.js';
import { deleteInvitation, inviteAddress } from './invitations.js';

export const invitationRoutes = [
  {
    method: 'POST',
    path: '/meetings/:id/invitations',
    guard: createSeriesGuard('editParticipants'),
    body: z.object({ id: field.clientId, email: field.email }),
    handle: (context) => ({ status: inviteAddress(context, context.series.id, context.body) }),
  },
  {
    method: 'DELETE',
    path: '/meetings/:id/invitations/:invitationId',
    guard: createSeriesGuard('editParticipants'),
    handle: (context) => deleteInvitation(context, context.series.id, context.params.invitationId),
  },
];
