/**
 * The search queries. Each takes a `scope` of `{ seriesIds, words }`, where `seriesIds` is a JSON
 * array, and returns matches `{ id, seriesId, title, minDistance }`. `minDistance` is a lower bound
 * on the time between now and the occurrence that the match opens. A match on one stored occurrence
 * also has its `occurrenceId`, `meetingTitle` and `startAt`.
 */
import { foldText } from '../../domain/fold.js';
import { LIMITS } from '../../domain/limits.js';

/** The first word is tested separately, because it rejects most rows without the subquery. */
const buildMatchCondition = (table) => `instr(${table}.folded, :firstWord)
  AND NOT EXISTS (SELECT 1 FROM json_each(:otherWords) AS word WHERE NOT instr(${table}.folded, word.value))`;

function selectMatches({ db, now }, { seriesIds, words }, sql, parameters) {
  const [firstWord, ...otherWords] = words;
  return db.all(sql, {
    now,
    seriesIds,
    firstWord,
    otherWords: JSON.stringify(otherWords),
    ...parameters,
  });
}

/** An upper bound on a series' last start. Two days cover the end date in every time zone. */
const LAST_START_BOUND = `max(
  (SELECT coalesce(max(startAt), 0) FROM occurrences WHERE seriesId = series.id),
  iif(recurrence = 'none', 0, coalesce(unixepoch(recurrenceUntil, '+2 days') * 1000, :now)))`;

const buildSeriesQuery = (matchQuery) => `
  SELECT source.*, max(:now - ${LAST_START_BOUND}, 0) AS minDistance
  FROM (${matchQuery}) AS source CROSS JOIN meetingSeries AS series ON series.id = source.seriesId`;

const buildOccurrenceQuery = (matchQuery) => `
  SELECT nearest.*, coalesce(overrideTitle, series.title) AS meetingTitle
  FROM (
    SELECT source.*, seriesId, startAt, overrideTitle, abs(startAt - :now) AS minDistance
    FROM (${matchQuery}) AS source CROSS JOIN occurrences ON occurrences.id = source.occurrenceId
    ORDER BY minDistance LIMIT ${LIMITS.searchGroupSize}
  ) AS nearest CROSS JOIN meetingSeries AS series ON series.id = nearest.seriesId`;

const SCOPE = 'json_each(:seriesIds) AS scope';

const SERIES_TITLES = buildSeriesQuery(`
  SELECT series.id AS seriesId, title
  FROM ${SCOPE} CROSS JOIN meetingSeries AS series ON series.id = scope.value
  WHERE ${buildMatchCondition('series')}`);

const OCCURRENCE_TITLES = buildOccurrenceQuery(`
  SELECT occurrence.id, occurrence.id AS occurrenceId, overrideTitle AS title
  FROM ${SCOPE} CROSS JOIN occurrences AS occurrence ON seriesId = scope.value
  WHERE folded IS NOT NULL AND ${buildMatchCondition('occurrence')}`);

const REPEATING_AGENDA_ITEMS = buildSeriesQuery(`
  SELECT item.id, seriesId, title
  FROM ${SCOPE} CROSS JOIN agendaItems AS item ON seriesId = scope.value
  WHERE occurrenceId IS NULL AND ${buildMatchCondition('item')}`);

const OCCURRENCE_AGENDA_ITEMS = buildOccurrenceQuery(`
  SELECT item.id, occurrenceId, title
  FROM ${SCOPE} CROSS JOIN agendaItems AS item ON seriesId = scope.value
  WHERE ${buildMatchCondition('item')}`);

const OUTCOMES = buildOccurrenceQuery(`
  SELECT itemId || ':' || occurrenceId AS id, occurrenceId, outcome AS title
  FROM ${SCOPE} CROSS JOIN occurrences ON seriesId = scope.value
  CROSS JOIN agendaRecords AS record ON occurrenceId = occurrences.id
  WHERE record.folded IS NOT NULL AND ${buildMatchCondition('record')}`);

const ACTION_ITEMS = buildOccurrenceQuery(`
  SELECT item.id, occurrenceId, title
  FROM ${SCOPE} CROSS JOIN actionItems AS item ON seriesId = scope.value
  WHERE ${buildMatchCondition('item')}`);

const PARTICIPANTS = buildSeriesQuery(`
  SELECT userId || ':' || seriesId AS id, seriesId, displayName AS title
  FROM ${SCOPE} CROSS JOIN participants ON seriesId = scope.value
  CROSS JOIN users ON users.id = userId
  WHERE userId IN (SELECT value FROM json_each(:userIds))`);

export const getReadableSeriesIds = ({ db, user }) =>
  db.getValue(
    `SELECT json_group_array(seriesId)
     FROM participants CROSS JOIN meetingSeries AS series ON series.id = seriesId
     WHERE userId = ? AND deletedAt IS NULL`,
    user.id,
  );

const createMatchFinder = (queries) => (context, scope) =>
  queries.flatMap((sql) => selectMatches(context, scope, sql));

function findParticipantMatches(context, scope) {
  const userIds = context.db
    .all('SELECT id, displayName FROM users')
    .filter(({ displayName }) => scope.words.every((word) => foldText(displayName).includes(word)))
    .map(({ id }) => id);
  return selectMatches(context, scope, PARTICIPANTS, { userIds: JSON.stringify(userIds) });
}

export const MATCH_FINDERS = {
  meetings: createMatchFinder([SERIES_TITLES, OCCURRENCE_TITLES]),
  agendaItems: createMatchFinder([OCCURRENCE_AGENDA_ITEMS, REPEATING_AGENDA_ITEMS, OUTCOMES]),
  actionItems: createMatchFinder([ACTION_ITEMS]),
  people: findParticipantMatches,
};
