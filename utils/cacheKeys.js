/** Every read has an swr key of the form "name|argument". The name selects the fetcher. */
import dayjs from 'dayjs';

export const UPCOMING_DAYS = 30;

export const KEYS = {
  me: 'me',
  preferences: 'preferences',
  users: 'users',
  team: 'team',
  templates: 'templates',
  deletedMeetings: 'deletedMeetings',
  // This key has no date in it, so yesterday's entry still serves an offline start.
  upcoming: 'upcoming',
  openActionItems: 'openActionItems',
};

export const getMonthKey = (month) => `month|${month}`;
export const getOccurrenceKey = (occurrenceId) => `occurrence|${occurrenceId}`;
export const getDoneActionItemsKey = (pageCount) => `doneActionItems|${pageCount}`;
export const getSearchKey = (query) => `search|${query}`;
export const getKeyName = (key) => key.split('|', 1)[0];

async function fetchOccurrences(api, from, to) {
  return (await api.listOccurrences(from.toISOString(), to.toISOString())).occurrences;
}

async function fetchDoneActionItems(api, pageCount, cursor) {
  const page = await api.listMyActionItems('done', cursor);
  if (pageCount <= 1 || !page.nextCursor) return page;
  const rest = await fetchDoneActionItems(api, pageCount - 1, page.nextCursor);
  return { ...rest, actionItems: [...page.actionItems, ...rest.actionItems] };
}

const FETCHERS = {
  me: (api) => api.getMe(),
  preferences: (api) => api.getPreferences(),
  users: async (api) => (await api.listUsers()).users,
  team: (api) => api.getTeam(),
  templates: async (api) => (await api.listTemplates()).templates,
  deletedMeetings: async (api) => (await api.listDeletedMeetings()).meetings,
  upcoming(api) {
    const today = dayjs().startOf('day');
    return fetchOccurrences(api, today, today.add(UPCOMING_DAYS + 1, 'day'));
  },
  month: (api, month) => fetchOccurrences(api, dayjs(month), dayjs(month).add(1, 'month')),
  occurrence: (api, occurrenceId) => api.getOccurrence(occurrenceId),
  openActionItems: (api) => api.listMyActionItems('open'),
  doneActionItems: (api, pageCount) => fetchDoneActionItems(api, Number(pageCount)),
  search: async (api, query) => ({ ...(await api.searchMeetings(query)), query }),
};

export function fetchByKey(api, key) {
  const name = getKeyName(key);
  return FETCHERS[name](api, key.slice(name.length + 1));
}
