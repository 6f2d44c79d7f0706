-- The latest recap of each occurrence. No foreign key, because an occurrence can have no row.
CREATE TABLE latestRecaps (
  occurrenceId TEXT PRIMARY KEY,
  contentHash TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
