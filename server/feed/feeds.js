import { hash, randomBytes } from 'node:crypto';

/** Replaces any existing feed of `userId` and returns the new secret. Only its hash is stored. */
export function createFeed({ db }, userId) {
  const secret = randomBytes(32).toString('base64url');
  db.run('REPLACE INTO calendarFeeds VALUES (?, ?)', userId, hash('sha256', secret));
  return secret;
}

export const deleteFeed = ({ db }, userId) =>
  db.run('DELETE FROM calendarFeeds WHERE userId = ?', userId);

export const hasFeed = ({ db }, userId) =>
  Boolean(db.getValue('SELECT 1 FROM calendarFeeds WHERE userId = ?', userId));

export const findFeedOwnerId = ({ db }, secret) =>
  db.getValue('SELECT userId FROM calendarFeeds WHERE secretHash = ?', hash('sha256', secret));
