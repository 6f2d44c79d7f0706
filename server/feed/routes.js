import { NotFoundError } from '../api/errors.js';
import { writeCalendar } from './calendar.js';
import { endFeed, findFeedOwnerId, startFeed } from './feeds.js';

export const feedRoutes = [
  {
    method: 'POST',
    path: '/me/calendar-feed',
    handle: (call) => ({
      url: `${call.settings.publicUrl}/api/calendar/${startFeed(call, call.user.id)}.ics`,
    }),
  },
  {
    method: 'DELETE',
    path: '/me/calendar-feed',
    handle(call) {
      endFeed(call, call.user.id);
      return { url: null };
    },
  },
  {
    method: 'GET',
    path: '/calendar/:secret.ics',
    // A calendar program cannot sign in, so the address itself is the key.
    isPublic: true,
    headers: { 'Content-Type': 'text/calendar; charset=utf-8' },
    handle(call) {
      const userId = findFeedOwnerId(call, call.params.secret);
      if (!userId) throw new NotFoundError('calendar address');
      return writeCalendar(call, userId);
    },
  },
];
