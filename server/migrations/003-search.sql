-- The search index. It is derived data that triggers keep in step with its sources, so no other
-- code writes to it. Notes are not a source.

-- An upper bound on the last start of each series. Two days after the end date covers every time
-- zone, and the year 2200 stands for no end date.
CREATE VIEW seriesEndBounds AS
SELECT id AS seriesId, max(
  (SELECT coalesce(max(startAt), 0) FROM occurrences WHERE seriesId = series.id),
  iif(recurrence = 'none', 0, unixepoch(coalesce(recurrenceUntil, '2200-01-01'), '+2 days') * 1000)
) AS endBound
FROM meetingSeries AS series;

ALTER TABLE agendaRecords ADD COLUMN id TEXT GENERATED ALWAYS AS (itemId || ':' || occurrenceId);
CREATE INDEX outcomesById ON agendaRecords (id) WHERE folded IS NOT NULL;

-- Every searchable text. `groupId` is 1 for meetings, 2 for agenda items and 3 for action items.
-- `startAt` is the start of the text's occurrence or, if `occurrenceId` is NULL, the end bound of
-- its series.
CREATE VIEW searchSources (sourceId, groupId, seriesId, occurrenceId, title, folded, startAt) AS
SELECT id, 1, id, NULL, title, folded,
  (SELECT endBound FROM seriesEndBounds WHERE seriesId = meetingSeries.id)
FROM meetingSeries
UNION ALL
SELECT id, 1, seriesId, id, overrideTitle, folded, startAt
FROM occurrences WHERE folded IS NOT NULL
UNION ALL
SELECT item.id, 2, item.seriesId, occurrenceId, title, item.folded,
  coalesce(startAt, (SELECT endBound FROM seriesEndBounds WHERE seriesId = item.seriesId))
FROM agendaItems AS item LEFT JOIN occurrences ON occurrences.id = occurrenceId
UNION ALL
SELECT record.id, 2, seriesId, occurrenceId, outcome, record.folded, startAt
FROM agendaRecords AS record JOIN occurrences ON occurrences.id = occurrenceId
WHERE record.folded IS NOT NULL
UNION ALL
SELECT item.id, 3, item.seriesId, occurrenceId, title, item.folded, startAt
FROM actionItems AS item JOIN occurrences ON occurrences.id = occurrenceId;

-- `searchSources`, materialized. Clients choose ids, so two tables can have the same `sourceId`.
CREATE TABLE searchEntries (
  id INTEGER PRIMARY KEY,
  sourceId TEXT NOT NULL,
  groupId INTEGER NOT NULL,
  seriesId TEXT NOT NULL,
  occurrenceId TEXT,
  title TEXT NOT NULL,
  folded TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  parentId TEXT GENERATED ALWAYS AS (coalesce(occurrenceId, seriesId)),
  -- FTS5 streams matches only in rowid order, so the rowid packs the group, the start in minutes
  -- and `id`. A query can then read one group newest first, and stop when it has enough.
  indexRowid INTEGER GENERATED ALWAYS AS ((groupId << 60) | ((startAt / 60000) << 32) | id)
) STRICT;
CREATE INDEX searchEntriesBySource ON searchEntries (sourceId);
CREATE INDEX searchEntriesByParent ON searchEntries (parentId);
CREATE INDEX searchEntriesByStart ON searchEntries (groupId, startAt, seriesId, folded);

CREATE VIRTUAL TABLE searchIndex USING fts5 (
  folded, content = '', columnsize = 0, detail = none, tokenize = 'trigram case_sensitive 1'
);

-- SQLite has no stored procedures, so this view serves as one: inserting a `sourceId` brings its
-- entry up to date, whether the source was inserted, updated or deleted.
CREATE VIEW reindexSource (sourceId) AS SELECT NULL;
CREATE TRIGGER reindexSourceBody INSTEAD OF INSERT ON reindexSource BEGIN
  INSERT INTO searchIndex (searchIndex, rowid, folded)
    SELECT 'delete', indexRowid, folded FROM searchEntries WHERE sourceId = new.sourceId;
  DELETE FROM searchEntries WHERE sourceId = new.sourceId;
  INSERT INTO searchEntries SELECT NULL, * FROM searchSources WHERE sourceId = new.sourceId;
  INSERT INTO searchIndex (rowid, folded)
    SELECT indexRowid, folded FROM searchEntries WHERE sourceId = new.sourceId;
END;

-- A series, or an occurrence with searchable text, is never deleted, so neither has a delete trigger.
CREATE TRIGGER seriesInserted AFTER INSERT ON meetingSeries BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER seriesUpdated AFTER UPDATE ON meetingSeries
WHEN (new.title, new.recurrence, new.recurrenceUntil)
  IS NOT (old.title, old.recurrence, old.recurrenceUntil) BEGIN
  INSERT INTO reindexSource
    SELECT sourceId FROM searchEntries WHERE parentId = new.id;
END;

CREATE TRIGGER occurrenceInserted AFTER INSERT ON occurrences BEGIN
  INSERT INTO reindexSource SELECT new.id WHERE new.folded IS NOT NULL;
  INSERT INTO reindexSource SELECT sourceId FROM searchEntries
    WHERE parentId = new.seriesId AND startAt < new.startAt;
END;
CREATE TRIGGER occurrenceRenamed AFTER UPDATE ON occurrences
WHEN new.overrideTitle IS NOT old.overrideTitle BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER occurrenceMoved AFTER UPDATE ON occurrences WHEN new.startAt <> old.startAt BEGIN
  INSERT INTO reindexSource SELECT sourceId FROM searchEntries
    WHERE parentId = new.id
      OR (parentId = new.seriesId AND startAt < new.startAt);
END;

CREATE TRIGGER agendaItemInserted AFTER INSERT ON agendaItems BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER agendaItemUpdated AFTER UPDATE OF title, occurrenceId ON agendaItems BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER agendaItemDeleted AFTER DELETE ON agendaItems BEGIN
  INSERT INTO reindexSource VALUES (old.id);
END;

-- Unconditional, because REPLACE can remove an outcome without firing the delete trigger.
CREATE TRIGGER outcomeInserted AFTER INSERT ON agendaRecords BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER outcomeUpdated AFTER UPDATE ON agendaRecords
WHEN (new.id, new.outcome) <> (old.id, old.outcome) BEGIN
  INSERT INTO reindexSource SELECT old.id UNION SELECT new.id;
END;
CREATE TRIGGER outcomeDeleted AFTER DELETE ON agendaRecords WHEN old.outcome <> '' BEGIN
  INSERT INTO reindexSource VALUES (old.id);
END;

CREATE TRIGGER actionItemInserted AFTER INSERT ON actionItems BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER actionItemUpdated AFTER UPDATE ON actionItems WHEN new.title <> old.title BEGIN
  INSERT INTO reindexSource VALUES (new.id);
END;
CREATE TRIGGER actionItemDeleted AFTER DELETE ON actionItems BEGIN
  INSERT INTO reindexSource VALUES (old.id);
END;

INSERT INTO reindexSource SELECT sourceId FROM searchSources ORDER BY startAt;
