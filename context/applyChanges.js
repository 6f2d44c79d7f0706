/**
 * Applies queued changes to cached server data. The server may already have a change, so applying
 * one is idempotent.
 */
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { getKeyName, getOccurrenceKey } from '../utils/cacheKeys';

const patchItem = (items, id, patch) =>
  items.map((item) => (item.id === id ? { ...item, ...patch } : item));

const appendMissing = (items, newItems) => unionBy(items, newItems, 'id');

const sortByIds = (agenda, itemIds) =>
  sortBy(agenda, ({ id }) => (itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length));

const AGENDA_REDUCERS = {
  tick: (agenda, { itemId, done }) => patchItem(agenda, itemId, { done }),
  outcome: (agenda, { itemId, outcome }) => patchItem(agenda, itemId, { outcome }),
  agendaOrder: (agenda, { itemIds }) => sortByIds(agenda, itemIds),
  agendaItems: (agenda, { items, repeats }) =>
    appendMissing(
      agenda,
      items.map((item) => ({ ...item, repeats, done: false, outcome: '', carriedTo: null })),
    ),
};

const patchStatus = (actionItems, { id, status }) => patchItem(actionItems, id, { status });

function applyToDetail(detail, change) {
  const { type, actionItem } = change;
  const isSameOccurrence = change.occurrenceId === detail.id;
  const isSameSeries = change.seriesId === detail.seriesId;

  if (type in AGENDA_REDUCERS && (isSameOccurrence || (change.repeats && isSameSeries))) {
    return { ...detail, agenda: AGENDA_REDUCERS[type](detail.agenda, change) };
  }
  if (type === 'actionStatus' && isSameSeries) {
    return {
      ...detail,
      actionItems: patchStatus(detail.actionItems, actionItem),
      earlierActionItems: patchStatus(detail.earlierActionItems, actionItem),
    };
  }
  if (type === 'actionItem' && isSameOccurrence) {
    return { ...detail, actionItems: appendMissing(detail.actionItems, [actionItem]) };
  }
  if (type === 'note' && isSameOccurrence) {
    return { ...detail, note: { ...change.base, body: change.body } };
  }
  return detail;
}

/** Recomputes an occurrence's agenda counts from its cached Detail with `changes` applied. */
function applyToOccurrences(occurrences, changes, { cache }) {
  const isChanged = ({ id }) =>
    changes.some(({ type, occurrenceId }) => type in AGENDA_REDUCERS && occurrenceId === id);
  if (!occurrences.some(isChanged)) return occurrences;

  return occurrences.map((occurrence) => {
    const detail = isChanged(occurrence) && cache.get(getOccurrenceKey(occurrence.id))?.data;
    if (!detail) return occurrence;
    const { agenda } = changes.reduce(applyToDetail, detail);
    const openAgendaCount = agenda.filter(({ done }) => !done).length;
    return { ...occurrence, agendaCount: agenda.length, openAgendaCount };
  });
}

/** The result can hold items of either status, so the caller filters by status. */
function applyToMyActionItems(page, changes, { userId }) {
  let { actionItems } = page;
  for (const { actionItem } of changes) {
    if (actionItem?.assignee.id !== userId) continue;
    actionItems = patchStatus(appendMissing(actionItems, [actionItem]), actionItem);
  }
  return actionItems === page.actionItems ? page : { ...page, actionItems };
}

const REDUCERS_BY_KEY_NAME = {
  occurrence: (detail, changes) => changes.reduce(applyToDetail, detail),
  upcoming: applyToOccurrences,
  month: applyToOccurrences,
  openActionItems: applyToMyActionItems,
  doneActionItems: applyToMyActionItems,
};

/** Returns the `data` of `key` with `changes` applied, or `data` itself if none affects it. */
export function applyChanges(key, data, changes, { cache, userId }) {
  const reducer = data && REDUCERS_BY_KEY_NAME[getKeyName(key)];
  return reducer ? reducer(data, changes, { cache, userId }) : data;
}
