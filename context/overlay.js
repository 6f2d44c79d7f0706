/**
 * Lays changes over what the server last gave. The server may have a change already, so laying it
 * twice gives the same as once.
 */
import { keys, nameOfKey } from '../utils/cacheKeys';

const patched = (items, id, patch) =>
  items.map((item) => (item.id === id ? { ...item, ...patch } : item));

const withNew = (items, added) => [
  ...items,
  ...added.filter(({ id }) => !items.some((item) => item.id === id)),
];

function inOrder(agenda, itemIds) {
  const rank = ({ id }) => (itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length);
  return [...agenda].sort((a, b) => rank(a) - rank(b));
}

const ON_AGENDA = {
  tick: (agenda, { itemId, done }) => patched(agenda, itemId, { done }),
  outcome: (agenda, { itemId, outcome }) => patched(agenda, itemId, { outcome }),
  agendaOrder: (agenda, { itemIds }) => inOrder(agenda, itemIds),
  agendaItems: (agenda, { items, repeats }) =>
    withNew(
      agenda,
      items.map((item) => ({ ...item, repeats, done: false, outcome: '', carriedTo: null })),
    ),
};

const withStatus = (actionItems, { id, status }) => patched(actionItems, id, { status });

function overDetail(detail, change) {
  const { kind, actionItem } = change;
  const isHere = change.occurrenceId === detail.id;

  if (kind in ON_AGENDA && (isHere || (change.repeats && change.seriesId === detail.seriesId))) {
    return { ...detail, agenda: ON_AGENDA[kind](detail.agenda, change) };
  }
  if (kind === 'actionStatus' && actionItem.seriesId === detail.seriesId) {
    return {
      ...detail,
      actionItems: withStatus(detail.actionItems, actionItem),
      earlierActionItems: withStatus(detail.earlierActionItems, actionItem),
    };
  }
  if (kind === 'actionItem' && isHere) {
    return { ...detail, actionItems: withNew(detail.actionItems, [actionItem]) };
  }
  if (kind === 'note' && isHere) return { ...detail, note: { ...change.base, body: change.body } };
  return detail;
}

/** A row's counts are taken from its meeting's cached agenda, with all the changes laid over it. */
function overOccurrences(occurrences, changes, { cache }) {
  const isChanged = ({ id }) =>
    changes.some(({ kind, occurrenceId }) => kind in ON_AGENDA && occurrenceId === id);
  if (!occurrences.some(isChanged)) return occurrences;

  return occurrences.map((occurrence) => {
    const detail = isChanged(occurrence) && cache.get(keys.occurrence(occurrence.id))?.data;
    if (!detail) return occurrence;
    const { agenda } = changes.reduce(overDetail, detail);
    const openAgendaCount = agenda.filter(({ done }) => !done).length;
    return { ...occurrence, agendaCount: agenda.length, openAgendaCount };
  });
}

/** The list may then hold items of either status, and the screen sorts them out. */
const overMyActionItems = (page, changes, { userId }) =>
  changes
    .filter(({ actionItem }) => actionItem?.assignee.id === userId)
    .reduce(
      (sofar, { actionItem }) => ({
        ...sofar,
        actionItems: withStatus(withNew(sofar.actionItems, [actionItem]), actionItem),
      }),
      page,
    );

const OVERLAYS = {
  occurrence: (detail, changes) => changes.reduce(overDetail, detail),
  upcoming: overOccurrences,
  month: overOccurrences,
  openActionItems: overMyActionItems,
  doneActionItems: overMyActionItems,
};

/** `data` for this key as it will be once `changes` arrive: the same object if they leave it be. */
export function overlay(key, data, changes, { cache, userId }) {
  const lay = OVERLAYS[nameOfKey(key)];
  return data && lay ? lay(data, changes, { cache, userId }) : data;
}
