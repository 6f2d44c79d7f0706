import { QueryFallback } from '../components/QueryFallback';
import { Sheet } from '../components/Sheet';
import { getRoles, hasPermission } from '../domain/permissions';
import { useDetail } from '../hooks/useMeeting';
import { useWorkspace } from '../hooks/useStores';
import { ApiError } from '../utils/apiError';

/** Returns the items of `detail` that a sheet with `permission` edits. */
const getEditableItems = ({ agenda, actionItems, earlierActionItems }, permission) =>
  permission === 'editActionItems' ? [...actionItems, ...earlierActionItems] : agenda;

/**
 * Wraps a sheet that needs the Detail of the route's `occurrenceId`. `Component` receives `detail`
 * and, if the route has an `itemId`, that agenda item or action item as `item`.
 */
export function withDetail(Component, { title, permission }) {
  const renderFallback = (query) => (
    <Sheet title={title}>
      <QueryFallback query={query} />
    </Sheet>
  );

  return function DetailSheet({ route }) {
    const { occurrenceId, itemId } = route.params;
    const { userId } = useWorkspace();
    const query = useDetail(occurrenceId);
    const detail = query.data;

    if (!detail) return renderFallback(query);
    if (!hasPermission(getRoles(detail.meeting, userId), permission)) {
      return renderFallback({ error: new ApiError(403, 'No access') });
    }
    const item = getEditableItems(detail, permission).find(({ id }) => id === itemId);
    if (itemId && !item) {
      return renderFallback({ error: new ApiError(404, 'This item has been deleted.') });
    }
    return <Component detail={detail} item={item} />;
  };
}
