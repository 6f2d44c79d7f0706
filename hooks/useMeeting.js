import { getRoles, hasPermission } from '../domain/permissions';
import { getOccurrenceKey } from '../utils/cacheKeys';
import { useQuery } from './useQuery';
import { useWorkspace } from './useStores';

export const useDetail = (occurrenceId) => useQuery(getOccurrenceKey(occurrenceId));

/** True if the current user has `permission` (see domain/permissions.js) in `meeting`. */
export function usePermission(meeting, permission) {
  const { userId } = useWorkspace();
  return hasPermission(getRoles(meeting, userId), permission);
}
