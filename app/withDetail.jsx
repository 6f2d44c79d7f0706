import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { Sheet } from '../components/modal/Sheet';
import { QueryFallback } from '../components/status/QueryFallback';
import { getRoles, hasPermission } from '../domain/permissions';
import { useDetail } from '../hooks/useDetail';
import { useWorkspace } from '../hooks/useStores';
import { ApiError } from '../utils/apiError';

/** Returns why a sheet cannot open on a loaded `detail`, or null. */
function getAccessError({ detail, userId, permission, isItemMissing }) {
  if (!hasPermission(getRoles(detail.meeting, userId), permission)) {
    return new ApiError(403, 'No access');
  }
  return isItemMissing ? new ApiError(404, 'This item has been deleted.') : null;
}

/**
 * Wraps a sheet that needs the Detail of the route's `occurrenceId` and `permission` in it.
 * `component` receives `detail` and, as `item`, the one of `getItems(detail)` with the route's `itemId`.
 */
export function withDetail({ component: Component, title, permission, getItems = () => [] }) {
  return function DetailSheet({ route }) {
    const { occurrenceId, itemId } = route.params;
    const { userId } = useWorkspace();
    const query = useDetail(occurrenceId);
    // An open sheet keeps its last valid props, so a remote change never removes the user's input.
    const [validProps, setValidProps] = useState(null);

    const detail = query.data;
    const item = detail && getItems(detail).find(({ id }) => id === itemId);
    const isItemMissing = Boolean(itemId) && !item;
    const error = detail && getAccessError({ detail, userId, permission, isItemMissing });
    if (detail && !error && !isEqual({ detail, item }, validProps)) setValidProps({ detail, item });

    if (validProps) return <Component {...validProps} />;
    return (
      <Sheet title={title}>
        <QueryFallback query={error ? { error } : query} />
      </Sheet>
    );
  };
}
