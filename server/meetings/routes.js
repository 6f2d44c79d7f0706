import { z } from 'zod';
import { createOccurrenceGuard, createSeriesGuard } from '../access/guards.js';
import * as field from '../api/fields.js';
import {
  deleteFollowingOccurrences,
  setOccurrenceCancelled,
  setSeriesDeleted,
} from './deletion.js';
import { editMeeting } from './editMeeting.js';
import { createSeries, getMeeting, listDeletedMeetings } from './meetings.js';
import { CreateMeetingBody, EditMeetingBody } from './validation.js';

export const meetingRoutes = [
  {
    method: 'GET',
    path: '/meetings',
    query: z.object({ deleted: z.literal('true', 'deleted must be true') }),
    handle: (context) => ({ meetings: listDeletedMeetings(context) }),
  },
  {
    method: 'POST',
    path: '/meetings',
    status: 201,
    body: CreateMeetingBody,
    handle: (context) => getMeeting(context, createSeries(context, context.body)),
  },
  {
    method: 'GET',
    path: '/meetings/:id',
    guard: createSeriesGuard('readMeeting'),
    handle: (context) => getMeeting(context, context.series),
  },
  {
    method: 'PUT',
    path: '/meetings/:id',
    guard: createSeriesGuard('editMeeting'),
    body: EditMeetingBody,
    handle(context) {
      const { series, body, emit } = context;
      const keptTime = editMeeting(context, series, body);
      emit('meetingChanged', { seriesId: series.id });
      return { ...getMeeting(context, series), keptTime };
    },
  },
  {
    method: 'DELETE',
    path: '/meetings/:id',
    guard: createSeriesGuard('editMeeting'),
    handle: (context) => setSeriesDeleted(context, context.series, true),
  },
  {
    method: 'POST',
    path: '/meetings/:id/restore',
    guard: createSeriesGuard('editMeeting', { includeDeleted: true }),
    handle(context) {
      setSeriesDeleted(context, context.series, false);
      return getMeeting(context, context.series);
    },
  },
  {
    method: 'DELETE',
    path: '/occurrences/:id',
    guard: createOccurrenceGuard('editMeeting'),
    query: z.object({ following: field.flag('following') }),
    handle(context) {
      const { series, occurrence, query } = context;
      if (query.following) deleteFollowingOccurrences(context, series, occurrence);
      else setOccurrenceCancelled(context, series, occurrence, true);
    },
  },
  {
    method: 'POST',
    path: '/occurrences/:id/restore',
    guard: createOccurrenceGuard('editMeeting'),
    handle: (context) => setOccurrenceCancelled(context, context.series, context.occurrence, false),
  },
];
