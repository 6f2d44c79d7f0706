/** Everything that the app reads has a key, "name|argument", which also says how to fetch it. */
import dayjs from 'dayjs';

export const UPCOMING_DAYS = 30;

export const keys = {
  me: 'me',
  preferences: 'preferences',
  users: 'users',
  team: 'team',
  templates: 'templates',
  deletedMeetings: 'deletedMeetings',
  // One key for every day, so that yesterday's copy serves a morning with no signal.
  upcoming: 'upcoming',
  month: (month) => `month|${month}`,
  occurrence: (id) => `occurrence|${id}`,
  openActionItems: 'openActionItems',
  doneActionItems: (pages) => `doneActionItems|${pages}`,
  search: (query) => `search|${query}`,
};

async function occurrencesBetween(api, from, to) {
  return (await api.occurrences(from.toISOString(), to.toISOString())).occurrences;
}

async function doneActionItems(api, pages, cursor) {
  const page = await api.myActionItems('done', cursor);
  if (pages <= 1 || !page.nextCursor) return page;
  const rest = await doneActionItems(api, pages - 1, page.nextCursor);
  return { ...rest, actionItems: [...page.actionItems, ...rest.actionItems] };
}

const FETCHERS = {
  me: (api) => api.me(),
  preferences: (api) => api.preferences(),
  users: async (api) => (await api.users()).users,
  team: (api) => api.team(),
  templates: async (api) => (await api.templates()).templates,
  deletedMeetings: async (api) => (await api.deletedMeetings()).meetings,
  upcoming(api) {
    const today = dayjs().startOf('day');
    return occurrencesBetween(api, today, today.add(UPCOMING_DAYS + 1, 'day'));
  },
  month: (api, month) => occurrencesBetween(api, dayjs(month), dayjs(month).add(1, 'month')),
  occurrence: (api, id) => api.occurrence(id),
  openActionItems: (api) => api.myActionItems('open'),
  doneActionItems: (api, pages) => doneActionItems(api, Number(pages)),
  search: (api, query) => api.search(query),
};

export const nameOfKey = (key) => key.split('|', 1)[0];

export function fetchKey(api, key) {
  const name = nameOfKey(key);
  return FETCHERS[name](api, key.slice(name.length + 1));
}
