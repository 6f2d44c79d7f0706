import ical from 'ical-generator';
import { listUserOccurrences } from '../occurrences/queries.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { getOccurrenceLink } from '../web/links.js';

const PAST_RANGE_MS = 90 * DAY_MS;
const FUTURE_RANGE_MS = 365 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

function toCalendarEvent({ settings, now }, occurrence) {
  const { id, title, location, startAt, durationMin, cancelled } = occurrence;
  const { url } = getOccurrenceLink(settings, id);
  return {
    id,
    stamp: new Date(now),
    start: new Date(startAt),
    end: new Date(startAt + durationMin * MINUTE_MS),
    // Some calendar clients display neither STATUS nor URL, so both are repeated as text.
    summary: cancelled ? `Cancelled: ${title}` : title,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    description: `Open in Vestry: ${url}`,
    url,
    location: location || null,
  };
}

/**
 * Renders the occurrences of `userId` as iCalendar text. Each is a separate UTC event, because
 * calendar clients interpret an RRULE differently at the end of a month.
 */
export function renderCalendar(context, userId) {
  const from = context.now - PAST_RANGE_MS;
  const to = context.now + FUTURE_RANGE_MS;
  const occurrences = listUserOccurrences(context, userId, from, to);
  return ical({
    name: 'Vestry',
    prodId: { company: 'Vestry', product: 'Meetings', language: 'EN' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: occurrences.map((occurrence) => toCalendarEvent(context, occurrence)),
  }).toString();
}
