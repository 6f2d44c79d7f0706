-- Mail that the mail server has not taken yet, in the order it was written.
CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  recipient TEXT NOT NULL,
  kind TEXT NOT NULL,
  -- Withdrawing an invitation takes its mail back.
  invitationId TEXT REFERENCES invitations ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  -- NULL once it has been refused for good.
  nextAttemptAt INTEGER,
  error TEXT,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  html TEXT NOT NULL
) STRICT;
CREATE INDEX outboxByRecipient ON outbox (recipient, nextAttemptAt);

-- One row: every reminder that fell due up to this instant has been put in the outbox.
CREATE TABLE reminderProgress (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  upTo INTEGER NOT NULL
) STRICT;

CREATE TABLE reminderOptOuts (
  userId TEXT PRIMARY KEY REFERENCES users
) STRICT;

CREATE TABLE calendarFeeds (
  userId TEXT PRIMARY KEY REFERENCES users,
  secretHash TEXT NOT NULL UNIQUE
) STRICT;
