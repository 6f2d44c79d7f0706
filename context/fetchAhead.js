import dayjs from 'dayjs';
import { keys } from '../utils/cacheKeys';

const DAYS_AHEAD = 7;

/** What the device should hold before it loses its signal, the most pressing first. */
export function keysToFetchAhead(cache) {
  const now = dayjs();
  const horizon = now.add(DAYS_AHEAD, 'day').endOf('day').toISOString();
  const soon = (cache.get(keys.upcoming)?.data ?? []).filter(({ startAt }) => startAt <= horizon);
  return [
    keys.upcoming,
    ...soon.map(({ id }) => keys.occurrence(id)),
    keys.openActionItems,
    ...[0, 1].map((ahead) => keys.month(now.add(ahead, 'month').format('YYYY-MM'))),
    keys.templates,
    keys.users,
  ];
}
