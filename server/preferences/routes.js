import { z } from 'zod';
import * as field from '../api/fields.js';
import { hasFeed } from '../feed/feeds.js';
import { areRemindersEnabled, setRemindersEnabled } from '../notices/reminders.js';

const getPreferences = (context) => ({
  reminders: areRemindersEnabled(context, context.user.id),
  calendarFeed: hasFeed(context, context.user.id),
});

export const preferenceRoutes = [
  { method: 'GET', path: '/me/preferences', handle: getPreferences },
  {
    method: 'PATCH',
    path: '/me/preferences',
    body: z.object({ reminders: field.boolean('Reminders') }),
    handle(context) {
      setRemindersEnabled(context, context.user.id, context.body.reminders);
      return getPreferences(context);
    },
  },
];
