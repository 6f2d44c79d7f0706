import { NotFoundError } from '../api/errors.js';
import { renderCalendar } from './calendar.js';
import { createFeed, deleteFeed, findFeedOwnerId } from './feeds.js';

export const feedRoutes = [
  {
    method: 'POST',
    path: '/me/calendar-feed',
    handle(context) {
      const secret = createFeed(context, context.user.id);
      return { url: `${context.settings.publicUrl}/api/calendar/${secret}.ics` };
    },
  },
  {
    method: 'DELETE',
    path: '/me/calendar-feed',
    handle(context) {
      deleteFeed(context, context.user.id);
      return { url: null };
    },
  },
  {
    method: 'GET',
    path: '/calendar/:secret.ics',
    // A calendar client cannot send a bearer token, so `secret` is the credential.
    isPublic: true,
    headers: { 'Content-Type': 'text/calendar; charset=utf-8' },
    handle(context) {
      const userId = findFeedOwnerId(context, context.params.secret);
      if (!userId) throw new NotFoundError('calendar address');
      return renderCalendar(context, userId);
    },
  },
];
