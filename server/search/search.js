import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import { splitQuery } from '../../domain/fold.js';
import { LIMITS } from '../../domain/limits.js';
import { findCurrentOccurrence } from '../occurrences/queries.js';
import { findSeries } from '../occurrences/series.js';
import { toIso } from '../time.js';
import { getReadableSeriesIds, MATCH_FINDERS } from './matches.js';

const toHit = ({ id, occurrenceId, title, meetingTitle, startAt }) => ({
  id,
  occurrenceId,
  title,
  meetingTitle,
  startAt: toIso(startAt),
});

/** Returns a function that adds the occurrence that a match opens, and its exact `distance`. */
function createMatchResolver(context) {
  const getCurrentOccurrence = memoize((seriesId) =>
    findCurrentOccurrence(context, findSeries(context, seriesId)),
  );
  return (match) => {
    if (match.occurrenceId) return { ...match, distance: match.minDistance };
    const { id, title, startAt } = getCurrentOccurrence(match.seriesId);
    const distance = Math.abs(startAt - context.now);
    return { id, ...match, occurrenceId: id, meetingTitle: title, startAt, distance };
  };
}

/** Resolving a match is costly, so this stops once no remaining match can enter the result. */
function selectNearest(matches, resolveMatch) {
  let nearest = [];
  for (const match of matches.sort((a, b) => a.minDistance - b.minDistance)) {
    const last = nearest[LIMITS.searchGroupSize - 1];
    if (last && last.distance <= match.minDistance) break;
    const resolved = resolveMatch(match);
    nearest = [...nearest.filter(({ id }) => id !== resolved.id), resolved];
    nearest.sort((a, b) => a.distance - b.distance);
  }
  return nearest.slice(0, LIMITS.searchGroupSize);
}

/** Returns the groups of API Hits for `query`, within the series that the user can read. */
export function searchMeetings(context, query) {
  // The longest word is usually the most selective.
  const words = splitQuery(query).sort((a, b) => b.length - a.length);
  if ([...query].length < LIMITS.searchMinLength || words.length === 0) {
    return mapValues(MATCH_FINDERS, () => []);
  }

  const scope = { seriesIds: getReadableSeriesIds(context), words };
  const resolveMatch = createMatchResolver(context);
  return mapValues(MATCH_FINDERS, (findMatches) =>
    selectNearest(findMatches(context, scope), resolveMatch).map(toHit),
  );
}
