-- Instants are milliseconds since 1970, and dates are 'YYYY-MM-DD'.
-- A column named `folded` holds its row's text as domain/fold.js folds it, for search.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  -- What signs in as this user: the address while they are active, and nothing afterwards.
  authSubject TEXT UNIQUE,
  email TEXT NOT NULL,
  displayName TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  active INTEGER GENERATED ALWAYS AS (authSubject IS NOT NULL)
) STRICT;

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  lastUsedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE signInCodes (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL,
  codeHash TEXT NOT NULL,
  expiresAt INTEGER NOT NULL,
  isUsed INTEGER NOT NULL DEFAULT 0
) STRICT;

-- One row for each use of a quota and each failed sign-in. `subject` is an address or a user id.
CREATE TABLE quotaUses (
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  usedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX quotaUsesBySubject ON quotaUses (kind, subject, usedAt);
CREATE INDEX quotaUsesByAge ON quotaUses (usedAt);

CREATE TABLE meetingSeries (
  id TEXT PRIMARY KEY,
  organiserId TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  folded TEXT NOT NULL,
  location TEXT,
  startAt INTEGER NOT NULL,
  durationMin INTEGER NOT NULL,
  recurrence TEXT NOT NULL,
  monthlyBy TEXT NOT NULL,
  recurrenceUntil TEXT,
  timeZone TEXT NOT NULL,
  -- The current recurrence pattern, a numbered sequence of slots: slot `anchorSlot` starts at
  -- `anchorWallTime` in `timeZone`. Slots below `firstSlot` exist only as rows of `occurrences`.
  patternVersion INTEGER NOT NULL,
  anchorSlot INTEGER NOT NULL,
  anchorWallTime INTEGER NOT NULL,
  firstSlot INTEGER NOT NULL,
  -- The highest integer sortKey assigned to an agenda item of this series.
  lastSortKey INTEGER NOT NULL DEFAULT 0,
  deletedAt INTEGER
) STRICT;
CREATE INDEX recurringSeriesByEndDate ON meetingSeries (coalesce(recurrenceUntil, '9999'), id)
  WHERE recurrence <> 'none' AND deletedAt IS NULL;
CREATE INDEX meetingSeriesByOrganiser ON meetingSeries (organiserId, deletedAt);

CREATE TABLE occurrences (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL REFERENCES meetingSeries,
  -- The slot of the current pattern that this row replaces, or NULL if the pattern excludes it.
  slot INTEGER,
  originalStart INTEGER NOT NULL,
  originalDuration INTEGER NOT NULL,
  overrideTitle TEXT,
  folded TEXT,
  overrideStart INTEGER,
  overrideDuration INTEGER,
  -- '' means that this occurrence has no location, though its series has one.
  overrideLocation TEXT,
  cancelled INTEGER NOT NULL,
  -- 1 after a user has written to it; 0 if the row exists only to preserve its time.
  touched INTEGER NOT NULL,
  startAt INTEGER GENERATED ALWAYS AS (coalesce(overrideStart, originalStart)) STORED,
  UNIQUE (seriesId, slot)
) STRICT;
CREATE INDEX occurrencesBySeries ON occurrences (seriesId, startAt, id);
CREATE INDEX occurrencesByStart ON occurrences (startAt, seriesId);

CREATE TABLE participants (
  id INTEGER PRIMARY KEY,
  seriesId TEXT NOT NULL REFERENCES meetingSeries,
  userId TEXT NOT NULL REFERENCES users,
  addedAt INTEGER NOT NULL,
  UNIQUE (userId, seriesId)
) STRICT;
CREATE INDEX participantsBySeries ON participants (seriesId);

CREATE TABLE invitations (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL,
  meetingSeriesId TEXT NOT NULL REFERENCES meetingSeries,
  invitedBy TEXT NOT NULL REFERENCES users,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted')),
  mailError TEXT,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX invitationsPending ON invitations (email, meetingSeriesId)
  WHERE status = 'pending';
CREATE INDEX invitationsBySeries ON invitations (meetingSeriesId);

CREATE TABLE agendaItems (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL REFERENCES meetingSeries,
  -- NULL for an item that repeats on every occurrence.
  occurrenceId TEXT REFERENCES occurrences,
  title TEXT NOT NULL,
  folded TEXT NOT NULL,
  -- An item's `position` differs between occurrences, and is its rank by this key.
  sortKey REAL NOT NULL,
  carriedToItemId TEXT REFERENCES agendaItems ON DELETE SET NULL
) STRICT;
CREATE INDEX agendaItemsBySeries ON agendaItems (seriesId, occurrenceId);
CREATE INDEX agendaItemsByCopy ON agendaItems (carriedToItemId) WHERE carriedToItemId IS NOT NULL;

-- The done state and outcome of an agenda item on one occurrence. No row means neither.
CREATE TABLE agendaRecords (
  occurrenceId TEXT NOT NULL REFERENCES occurrences,
  itemId TEXT NOT NULL REFERENCES agendaItems ON DELETE CASCADE,
  doneAt INTEGER,
  outcome TEXT NOT NULL DEFAULT '',
  folded TEXT,
  PRIMARY KEY (occurrenceId, itemId)
) STRICT;
CREATE INDEX agendaRecordsByItem ON agendaRecords (itemId);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  occurrenceId TEXT NOT NULL REFERENCES occurrences,
  ownerId TEXT NOT NULL REFERENCES users,
  version INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  body TEXT NOT NULL,
  UNIQUE (occurrenceId, ownerId)
) STRICT;
CREATE INDEX notesByOwner ON notes (ownerId);

CREATE TABLE actionItems (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL REFERENCES meetingSeries,
  occurrenceId TEXT NOT NULL REFERENCES occurrences,
  title TEXT NOT NULL,
  folded TEXT NOT NULL,
  assigneeId TEXT NOT NULL REFERENCES users,
  dueDate TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'done')),
  completedAt INTEGER,
  createdBy TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX actionItemsByOccurrence ON actionItems (occurrenceId);
CREATE INDEX actionItemsBySeries ON actionItems (seriesId, status);
CREATE INDEX actionItemsByAssignee ON actionItems (assigneeId, status, completedAt, id);

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users,
  name TEXT NOT NULL,
  -- A JSON array of titles.
  items TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX templatesByOwner ON templates (ownerId);
