import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { splitQuery } from '../../domain/fold.js';
import { LIMITS } from '../../domain/limits.js';
import { findCurrentOccurrence } from '../occurrences/queries.js';
import { findSeries } from '../occurrences/series.js';
import { toIso } from '../time.js';
import {
  getMinStartAt,
  GROUP_IDS,
  iterateParticipantMatches,
  iterateTextMatches,
} from './matches.js';

const toHit = ({ id, occurrenceId, title, meetingTitle, startAt }) => ({
  id,
  occurrenceId,
  title,
  meetingTitle,
  startAt: toIso(startAt),
});

/** Returns a function that points a match on a whole series at that series' current occurrence. */
function createMatchResolver(context) {
  const getCurrentOccurrence = memoize((seriesId) =>
    findCurrentOccurrence(context, findSeries(context, seriesId)),
  );
  return (match) => {
    if (match.occurrenceId) return match;
    const { id: occurrenceId, title: meetingTitle, startAt } = getCurrentOccurrence(match.seriesId);
    // A series title takes its occurrence's id, so a match on that occurrence's own title replaces it.
    const id = match.id === match.seriesId ? occurrenceId : match.id;
    return { id, occurrenceId, title: match.title, meetingTitle, startAt };
  };
}

/** Consumes `matches`, which are ordered newest first, until no later one can be nearer to `now`. */
function selectNearestHits(matches, resolveMatch, now) {
  const getDistance = ({ startAt }) => Math.abs(startAt - now);
  let nearest = [];
  for (const match of matches) {
    const isFull = nearest.length === LIMITS.searchGroupSize;
    if (isFull && now - match.startAt >= getDistance(nearest.at(-1))) break;

    const resolved = resolveMatch(match);
    nearest = [...nearest.filter(({ id }) => id !== resolved.id), resolved]
      .sort((a, b) => getDistance(a) - getDistance(b))
      .slice(0, LIMITS.searchGroupSize);
  }
  return nearest.map(toHit);
}

/** Returns the groups of API Hits for `query`, within the series that the user can read. */
export function searchMeetings(context, query) {
  // The longest word is usually the most selective.
  const words = splitQuery(query).sort((a, b) => b.length - a.length);
  if ([...query].length < LIMITS.searchMinLength || words.length === 0) {
    return { meetings: [], agendaItems: [], actionItems: [], people: [] };
  }

  const filter = { words, minStartAt: getMinStartAt(context) };
  const resolveMatch = createMatchResolver(context);
  const selectHits = (matches) => selectNearestHits(matches, resolveMatch, context.now);
  return {
    ...mapValues(GROUP_IDS, (groupId) => selectHits(iterateTextMatches(context, groupId, filter))),
    people: selectHits(iterateParticipantMatches(context, filter)),
  };
}
