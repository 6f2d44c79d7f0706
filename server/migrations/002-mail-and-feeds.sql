-- Mail that the SMTP server has not accepted yet. The rowid gives the queue order.
CREATE TABLE outbox (
  id TEXT PRIMARY KEY,
  recipient TEXT NOT NULL,
  kind TEXT NOT NULL,
  -- Withdrawing an invitation deletes its unsent mail.
  invitationId TEXT REFERENCES invitations ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  -- 0 means immediately. NULL means never, after a permanent failure.
  nextAttemptAt INTEGER,
  error TEXT,
  subject TEXT NOT NULL,
  text TEXT NOT NULL,
  html TEXT NOT NULL
) STRICT;
CREATE INDEX outboxByRecipient ON outbox (recipient, nextAttemptAt);

-- A single row. Every reminder scheduled at or before `processedUntil` has been handled.
CREATE TABLE reminderCheckpoint (
  processedUntil INTEGER NOT NULL
) STRICT;
INSERT INTO reminderCheckpoint VALUES (0);

CREATE INDEX actionItemsByDueDate ON actionItems (dueDate) WHERE status = 'open';

CREATE TABLE reminderOptOuts (
  userId TEXT PRIMARY KEY REFERENCES users
) STRICT;

CREATE TABLE calendarFeeds (
  userId TEXT PRIMARY KEY REFERENCES users,
  secretHash TEXT NOT NULL UNIQUE
) STRICT;
