import { z } from 'zod';
import { TEXT_RULES } from '../../domain/text.js';
import * as field from '../api/fields.js';
import { searchMeetings } from './search.js';

export const searchRoutes = [
  {
    method: 'GET',
    path: '/search',
    query: z.object({ q: field.text(TEXT_RULES.search).default('') }),
    handle: (context) => searchMeetings(context, context.query.q),
  },
];
