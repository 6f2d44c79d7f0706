import { randomUUID } from 'node:crypto';
import { IdConflictError } from '../api/errors.js';

const collator = new Intl.Collator('en', { numeric: true });

const toTemplate = ({ id, name, items }) => ({ id, name, items: JSON.parse(items) });

/** Returns `{ ownerId, template }`, or undefined. */
export function findTemplate({ db }, id) {
  const row = db.get('SELECT id, ownerId, name, items FROM templates WHERE id = ?', id);
  return row && { ownerId: row.ownerId, template: toTemplate(row) };
}

export const listOwnTemplates = ({ db, user }) =>
  db
    .all('SELECT id, name, items FROM templates WHERE ownerId = ?', user.id)
    .map(toTemplate)
    .sort((a, b) => collator.compare(a.name, b.name));

export function createTemplate(context, { id = randomUUID(), name, items }) {
  const ownerId = context.user.id;
  const existing = findTemplate(context, id);
  if (existing) {
    if (existing.ownerId !== ownerId) throw new IdConflictError();
    return existing.template;
  }

  context.db.run(
    `INSERT INTO templates (id, ownerId, name, items, createdAt)
     VALUES (:id, :ownerId, :name, :items, :now)`,
    { id, ownerId, name, items: JSON.stringify(items), now: context.now },
  );
  context.emit('templatesChanged', { ownerId });
  return { id, name, items };
}

export function updateTemplate({ db, user, emit }, template, changes) {
  const { id, name, items } = { ...template, ...changes };
  db.run('UPDATE templates SET name = ?, items = ? WHERE id = ?', name, JSON.stringify(items), id);
  emit('templatesChanged', { ownerId: user.id });
  return { id, name, items };
}

export function deleteTemplate({ db, user, emit }, id) {
  db.run('DELETE FROM templates WHERE id = ?', id);
  emit('templatesChanged', { ownerId: user.id });
}
