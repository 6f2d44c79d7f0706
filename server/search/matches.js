/**
 * Queries on the search index (see migrations/003-search.sql). Each returns a lazy iterator over the
 * matches in the user's series, by descending `startAt`. A match is
 * `{ id, seriesId, occurrenceId, title, meetingTitle, startAt }`. If it belongs to a whole series,
 * `occurrenceId` is null and `startAt` is an upper bound on the series' last start.
 */
import { foldText } from '../../domain/fold.js';

export const GROUP_IDS = { meetings: 1, agendaItems: 2, actionItems: 3 };

/** Each trigram costs an index lookup, and a few already exclude almost every other entry. */
const MAX_TRIGRAM_COUNT = 6;

const MAX_BOUNDED_SERIES_COUNT = 40;

const MEETING_COLUMNS = `entry.seriesId, occurrenceId, entry.startAt,
  coalesce((SELECT overrideTitle FROM occurrences WHERE id = occurrenceId), series.title)
    AS meetingTitle`;

// CROSS JOIN fixes the join order, so that rows stream in index order without a sort.
const ACCESS_JOINS = `
  CROSS JOIN participants AS reader ON reader.seriesId = entry.seriesId AND reader.userId = :userId
  CROSS JOIN meetingSeries AS series ON series.id = entry.seriesId AND deletedAt IS NULL`;

/** Testing `:firstWord` directly rejects most entries without running the subquery. */
const HAS_EVERY_WORD = `instr(entry.folded, :firstWord)
  AND NOT EXISTS (SELECT 1 FROM json_each(:otherWords) WHERE NOT instr(entry.folded, value))`;

const SELECT_BY_TRIGRAMS = `
  SELECT sourceId AS id, entry.title, ${MEETING_COLUMNS}
  FROM searchIndex(:trigramQuery)
  CROSS JOIN searchEntries AS entry ON entry.id = searchIndex.rowid & 0xffffffff ${ACCESS_JOINS}
  WHERE searchIndex.rowid >= (:groupId << 60) | ((:minStartAt / 60000) << 32)
    AND searchIndex.rowid < (:groupId + 1) << 60 AND ${HAS_EVERY_WORD}
  ORDER BY searchIndex.rowid DESC`;

const SELECT_BY_SCAN = `
  SELECT sourceId AS id, entry.title, ${MEETING_COLUMNS}
  FROM searchEntries AS entry ${ACCESS_JOINS}
  WHERE groupId = :groupId AND entry.startAt >= :minStartAt AND ${HAS_EVERY_WORD}
  ORDER BY entry.startAt DESC`;

const SELECT_PARTICIPANTS = `
  SELECT users.id || ':' || series.id AS id, displayName AS title, ${MEETING_COLUMNS}
  FROM searchEntries AS entry ${ACCESS_JOINS}
  CROSS JOIN participants ON participants.seriesId = series.id
  CROSS JOIN users ON users.id = participants.userId
  WHERE groupId = ${GROUP_IDS.meetings} AND entry.startAt >= :minStartAt AND occurrenceId IS NULL
    AND participants.userId IN (SELECT value FROM json_each(:matchingUserIds))
  ORDER BY entry.startAt DESC`;

/** Returns trigrams that cover `word`: "harvest" gives "har", "ves" and "est". */
const getTrigrams = (word) => [...(word.match(/.{3}/gu) ?? []), ...(word.match(/.{3}$/u) ?? [])];

/** Returns an FTS5 query for the trigrams of `words`, or '' if no word has three characters. */
const buildTrigramQuery = (words) =>
  [...new Set(words.flatMap(getTrigrams))]
    .slice(0, MAX_TRIGRAM_COUNT)
    .map((trigram) => `"${trigram.replaceAll('"', '""')}"`)
    .join(' AND ');

/**
 * Returns a lower bound on the `startAt` of the user's matches. A user with few series rarely fills
 * a group, and would otherwise read every match in the history. For other users it returns 0.
 */
export const getMinStartAt = ({ db, user, now }) =>
  db.getValue(
    `SELECT iif(count(*) > ${MAX_BOUNDED_SERIES_COUNT}, 0, min(firstStartAt)) FROM (
       SELECT (SELECT coalesce(min(startAt), 0) FROM occurrences WHERE seriesId = reader.seriesId)
         AS firstStartAt
       FROM participants AS reader WHERE userId = ? LIMIT ${MAX_BOUNDED_SERIES_COUNT + 1})`,
    user.id,
  ) ?? now;

export function iterateTextMatches({ db, user }, groupId, { words, minStartAt }) {
  const [firstWord, ...otherWords] = words;
  const trigramQuery = buildTrigramQuery(words);
  return db.iterate(trigramQuery ? SELECT_BY_TRIGRAMS : SELECT_BY_SCAN, {
    userId: user.id,
    groupId,
    minStartAt,
    trigramQuery,
    firstWord,
    otherWords: JSON.stringify(otherWords),
  });
}

export function iterateParticipantMatches({ db, user }, { words, minStartAt }) {
  const userIds = db
    .all('SELECT id, displayName FROM users WHERE active')
    .filter(({ displayName }) => words.every((word) => foldText(displayName).includes(word)))
    .map(({ id }) => id);
  if (userIds.length === 0) return [];
  return db.iterate(SELECT_PARTICIPANTS, {
    userId: user.id,
    minStartAt,
    matchingUserIds: JSON.stringify(userIds),
  });
}
