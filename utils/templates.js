import isEqual from 'lodash/isEqual';
import { LIMITS } from '../domain/limits';
import { getTextError, TEXT_RULES } from '../domain/text';

/** Returns a user-facing message if `titles` cannot be a template's items, or null. */
export function getTemplateItemsError(titles) {
  if (titles.length === 0) return 'A template needs at least one agenda item';
  if (titles.length > LIMITS.templateItems) {
    return `A template can have at most ${LIMITS.templateItems} items, and this has ${titles.length}`;
  }
  return titles.map((title) => getTextError(TEXT_RULES.agendaItem, title)).find(Boolean) ?? null;
}

export async function createTemplate(api, id, fields) {
  const { name, items } = await api.createTemplate({ id, ...fields });
  // A retry after a lost response returns the stored template, without any edits made since.
  if (!isEqual({ name, items }, fields)) await api.updateTemplate(id, fields);
}
