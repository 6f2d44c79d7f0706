import { z } from 'zod';
import { boolean } from '../api/fields.js';
import { hasFeed } from '../feed/feeds.js';
import { setReminders, wantsReminders } from '../notices/reminders.js';

const describePreferences = (call) => ({
  reminders: wantsReminders(call, call.user.id),
  calendarFeed: hasFeed(call, call.user.id),
});

export const preferenceRoutes = [
  { method: 'GET', path: '/me/preferences', handle: describePreferences },
  {
    method: 'PATCH',
    path: '/me/preferences',
    body: z.object({ reminders: boolean('Reminders') }),
    handle(call) {
      setReminders(call, call.user.id, call.body.reminders);
      return describePreferences(call);
    },
  },
];
