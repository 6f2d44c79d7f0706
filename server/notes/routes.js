import { z } from 'zod';
import { TEXT_RULES } from '../../domain/text.js';
import { createOccurrenceGuard } from '../access/guards.js';
import * as field from '../api/fields.js';
import { saveNote } from './notes.js';

const BASE_VERSION_MESSAGE = 'baseVersion must be a whole number, 0 or more';

export const noteRoutes = [
  {
    method: 'PUT',
    path: '/occurrences/:id/note',
    guard: createOccurrenceGuard('writeNote'),
    body: z.object({
      body: field.text(TEXT_RULES.note),
      baseVersion: z.int(BASE_VERSION_MESSAGE).min(0, BASE_VERSION_MESSAGE),
    }),
    handle: (context) => saveNote(context, context.occurrence, context.body),
  },
];
