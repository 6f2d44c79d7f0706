import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { ValidationError } from '../api/errors.js';
import * as field from '../api/fields.js';
import { DAY_MS } from '../time.js';
import { serializeOccurrence } from './occurrences.js';
import { listUserOccurrences } from './queries.js';

function assertValidRange(from, to) {
  if (to < from) throw new ValidationError({ to: '"to" must not be before "from"' });
  if (to - from > LIMITS.rangeDays * DAY_MS) {
    throw new ValidationError({ to: `"to" can be at most ${LIMITS.rangeDays} days after "from"` });
  }
}

export const occurrenceRoutes = [
  {
    method: 'GET',
    path: '/occurrences',
    query: z.object({
      from: field.instant('"from"'),
      to: field.instant('"to"'),
      includeCancelled: field.flag('includeCancelled'),
    }),
    handle(context) {
      const { from, to, includeCancelled } = context.query;
      assertValidRange(from, to);
      const occurrences = listUserOccurrences(context, context.user.id, from, to)
        .filter(({ cancelled }) => includeCancelled || !cancelled)
        .map(serializeOccurrence);
      return { occurrences };
    },
  },
];
