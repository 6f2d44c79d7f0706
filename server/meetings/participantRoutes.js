import { z } from 'zod';
import { createSeriesGuard } from '../access/guards.js';
import {
  addParticipantWithinLimit,
  isParticipant,
  removeParticipant,
  setOrganiser,
} from '../access/participants.js';
import { NotFoundError, ValidationError } from '../api/errors.js';
import * as field from '../api/fields.js';
import { findSeries } from '../occurrences/series.js';
import { findUser } from '../users/users.js';
import { getMeeting } from './meetings.js';

export const participantRoutes = [
  {
    method: 'PUT',
    path: '/meetings/:id/participants/:userId',
    guard: createSeriesGuard('editParticipants'),
    handle(context) {
      const { id: seriesId, userId } = context.params;
      if (!findUser(context, userId)?.active) throw new NotFoundError('person');
      addParticipantWithinLimit(context, seriesId, userId);
    },
  },
  {
    method: 'DELETE',
    path: '/meetings/:id/participants/:userId',
    guard: createSeriesGuard('editParticipants'),
    handle(context) {
      const { series, params } = context;
      if (params.userId === series.organiserId) {
        throw new ValidationError({
          userId: 'The organiser cannot be removed. Hand the meeting over first',
        });
      }
      removeParticipant(context, series.id, params.userId);
    },
  },
  {
    method: 'PUT',
    path: '/meetings/:id/organiser',
    guard: createSeriesGuard('editParticipants'),
    body: z.object({ userId: field.id('userId') }),
    handle(context) {
      const { series, body } = context;
      if (!isParticipant(context, series.id, body.userId)) {
        throw new ValidationError({ userId: 'The new organiser must be a participant' });
      }
      setOrganiser(context, series.id, body.userId);
      return getMeeting(context, findSeries(context, series.id));
    },
  },
];
