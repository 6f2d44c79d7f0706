import { getOccurrenceKey } from '../utils/cacheKeys';
import { useQuery } from './useQuery';

export const useDetail = (occurrenceId) => useQuery(getOccurrenceKey(occurrenceId));
