import dayjs from 'dayjs';
import { getMonthKey, getOccurrenceKey, KEYS } from '../utils/cacheKeys';

const PREFETCH_DAYS = 7;

/** Returns the keys that must be cached for offline use, in priority order. */
export function getPrefetchKeys(cache) {
  const now = dayjs();
  const cutoff = now.add(PREFETCH_DAYS, 'day').endOf('day').toISOString();
  const upcoming = cache.get(KEYS.upcoming)?.data ?? [];
  return [
    KEYS.upcoming,
    ...upcoming.filter(({ startAt }) => startAt <= cutoff).map(({ id }) => getOccurrenceKey(id)),
    KEYS.openActionItems,
    ...[0, 1].map((offset) => getMonthKey(now.add(offset, 'month').format('YYYY-MM'))),
    KEYS.templates,
    KEYS.users,
  ];
}
