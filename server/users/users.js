import { randomUUID } from 'node:crypto';
import { getDisplayName } from '../../domain/users.js';

export const USER_COLUMNS = 'users.id, users.email, users.displayName, users.active';

const collator = new Intl.Collator('en');
const compareNames = (a, b) => collator.compare(getDisplayName(a), getDisplayName(b));

/** Converts a row of `USER_COLUMNS` to an API User. */
export const toUser = ({ settings }, { id, email, displayName, active }) => ({
  id,
  email,
  displayName,
  isAdmin: Boolean(active) && settings.adminEmails.includes(email),
  active: Boolean(active),
});

const selectUsers = (context, condition, ...values) =>
  context.db
    .all(`SELECT ${USER_COLUMNS} FROM users WHERE ${condition}`, ...values)
    .map((row) => toUser(context, row));

export const findUser = (context, id) => selectUsers(context, 'id = ?', id)[0];

export const findActiveUser = (context, email) => selectUsers(context, 'authSubject = ?', email)[0];

export const listActiveUsers = (context) => selectUsers(context, 'active').sort(compareNames);

export const listAllUsers = (context) => selectUsers(context, 'true').sort(compareNames);

/** Returns true if `email` has at least one account, and none of them is active. */
export const isDeactivated = ({ db }, email) =>
  db.getValue('SELECT max(active) FROM users WHERE email = ?', email) === 0;

export function createUser(context, { id = randomUUID(), email, displayName = '' }) {
  context.db.run(
    `INSERT INTO users (id, authSubject, email, displayName, createdAt)
     VALUES (:id, :email, :email, :displayName, :now)`,
    { id, email, displayName, now: context.now },
  );
  context.emit('userChanged');
  return findUser(context, id);
}

export function renameUser(context, id, displayName) {
  context.db.run('UPDATE users SET displayName = ? WHERE id = ?', displayName, id);
  context.emit('userChanged');
  return findUser(context, id);
}

export function setUserActive(context, { id, email }, isActive) {
  context.db.run('UPDATE users SET authSubject = ? WHERE id = ?', isActive ? email : null, id);
  context.emit('userChanged');
  return findUser(context, id);
}
