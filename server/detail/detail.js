import { listEarlierOpenActionItems, listOccurrenceActionItems } from '../actions/actionItems.js';
import { listAgendaItems } from '../agenda/items.js';
import { getMeeting } from '../meetings/meetings.js';
import { getNote } from '../notes/notes.js';
import { formatDateTime } from '../occurrences/format.js';
import { serializeOccurrence } from '../occurrences/occurrences.js';
import { findNextOccurrence, findPreviousOccurrence } from '../occurrences/queries.js';
import { toIso } from '../time.js';

/** Returns the API's Detail. Its `note` is that of `context.user`. */
export function getDetail(context, series, occurrence) {
  const agenda = listAgendaItems(context, series.id, occurrence.id);
  const openAgendaCount = agenda.filter(({ done }) => !done).length;
  const previous = findPreviousOccurrence(context, series, occurrence);
  const next = findNextOccurrence(context, series, occurrence);
  return {
    ...serializeOccurrence({ ...occurrence, agendaCount: agenda.length, openAgendaCount }),
    whenText: formatDateTime(occurrence.startAt, series.timeZone),
    meeting: getMeeting(context, series),
    agenda,
    actionItems: listOccurrenceActionItems(context, occurrence),
    earlierActionItems: listEarlierOpenActionItems(context, occurrence),
    note: getNote(context, occurrence.id),
    previousId: previous?.id ?? null,
    previousStartAt: toIso(previous?.startAt ?? null),
    nextId: next?.id ?? null,
    nextStartAt: toIso(next?.startAt ?? null),
  };
}
