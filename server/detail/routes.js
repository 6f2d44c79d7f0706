import { createOccurrenceGuard } from '../access/guards.js';
import { getDetail } from './detail.js';

export const detailRoutes = [
  {
    method: 'GET',
    path: '/occurrences/:id',
    guard: createOccurrenceGuard('readMeeting'),
    handle: (context) => getDetail(context, context.series, context.occurrence),
  },
];
