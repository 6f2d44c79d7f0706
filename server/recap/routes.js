import { createOccurrenceGuard } from '../access/guards.js';
import { getDetail } from '../detail/detail.js';
import { enqueueRecap } from './recap.js';

export const recapRoutes = [
  {
    method: 'POST',
    path: '/occurrences/:id/recap',
    guard: createOccurrenceGuard('sendRecap'),
    status: 202,
    handle(context) {
      const detail = getDetail(context, context.series, context.occurrence);
      enqueueRecap(context, detail);
      return { recipientCount: detail.meeting.participants.length };
    },
  },
];
