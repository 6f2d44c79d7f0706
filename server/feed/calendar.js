import ical from 'ical-generator';
import { listForUser } from '../occurrences/timeline.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { occurrenceUrl } from '../web/links.js';

const DAYS_BACK = 90;
const DAYS_AHEAD = 365;
const REFRESH_SECONDS = 3600;

function toEvent({ settings, now }, { id, title, location, startAt, durationMin, cancelled }) {
  const url = occurrenceUrl(settings, id);
  return {
    id,
    stamp: new Date(now),
    start: new Date(startAt),
    end: new Date(startAt + durationMin * MINUTE_MS),
    // Not every calendar shows an event's status or its URL, so both are also given as text.
    summary: cancelled ? `Cancelled: ${title}` : title,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    description: `Open in Vestry: ${url}`,
    url,
    location: location || null,
  };
}

/**
 * A user's meetings as iCalendar text. Each occurrence is an event of its own in UTC, because
 * calendars disagree about what a recurrence rule means at the end of a month.
 */
export function writeCalendar(call, userId) {
  const { now } = call;
  const occurrences = listForUser(
    call,
    userId,
    now - DAYS_BACK * DAY_MS,
    now + DAYS_AHEAD * DAY_MS,
  );
  return ical({
    name: 'Vestry',
    prodId: { company: 'Vestry', product: 'Meetings', language: 'EN' },
    ttl: REFRESH_SECONDS,
    events: occurrences.map((occurrence) => toEvent(call, occurrence)),
  }).toString();
}
