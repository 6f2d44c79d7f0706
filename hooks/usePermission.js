import { getRoles, hasPermission } from '../domain/permissions';
import { useWorkspace } from './useStores';

/** True if the current user has `permission` (see domain/permissions.js) in `meeting`. */
export function usePermission(meeting, permission) {
  const { userId } = useWorkspace();
  return hasPermission(getRoles(meeting, userId), permission);
}
