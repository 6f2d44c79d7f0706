import { randomUUID } from 'node:crypto';

export const USER_COLUMNS = 'users.id, users.email, users.displayName, users.active';

const collator = new Intl.Collator('en');
const byName = (a, b) => collator.compare(a.displayName || a.email, b.displayName || b.email);

/** A row of `USER_COLUMNS` as the API's User. */
export const toUser = ({ settings }, { id, email, displayName, active }) => ({
  id,
  email,
  displayName,
  isAdmin: settings.adminEmails.includes(email),
  active: Boolean(active),
});

const selectUsers = (call, condition, ...values) =>
  call.db
    .all(`SELECT ${USER_COLUMNS} FROM users WHERE ${condition}`, ...values)
    .map((row) => toUser(call, row));

export const findUser = (call, id) => selectUsers(call, 'id = ?', id)[0];

export const findActiveUser = (call, email) => selectUsers(call, 'authSubject = ?', email)[0];

export const listActiveUsers = (call) => selectUsers(call, 'active').sort(byName);

export const listAllUsers = (call) => selectUsers(call, 'true').sort(byName);

/** True if the address has had accounts, and none of them is active. */
export const isDeactivated = ({ db }, email) =>
  db.getValue('SELECT max(active) FROM users WHERE email = ?', email) === 0;

export function createUser(call, { id = randomUUID(), email, displayName = '' }) {
  call.db.run(
    `INSERT INTO users (id, authSubject, email, displayName, createdAt)
     VALUES (:id, :email, :email, :displayName, :now)`,
    { id, email, displayName, now: call.now },
  );
  call.emit('userChanged', { userId: id });
  return findUser(call, id);
}

export function renameUser(call, id, displayName) {
  call.db.run('UPDATE users SET displayName = ? WHERE id = ?', displayName, id);
  call.emit('userChanged', { userId: id });
}

export function setActive(call, { id, email }, active) {
  call.db.run('UPDATE users SET authSubject = ? WHERE id = ?', active ? email : null, id);
  call.emit('userChanged', { userId: id });
}
