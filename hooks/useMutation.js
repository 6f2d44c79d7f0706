import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ApiError } from '../utils/apiError';
import { reportCrash } from '../utils/crashReports';
import { useFeedback, useWorkspace } from './useStores';

/**
 * Wraps a write that is not queued. `run(...args)` calls `action(api, ...args)` and revalidates the
 * cache. A failure shows the error banner, unless `handleError(error)` returns true. `pendingArgs`
 * holds the `args` of the run in progress, so a control can show its new value at once.
 */
export function useMutation(action, handleError) {
  const { api, queue, sync } = useWorkspace();
  const feedback = useFeedback();
  const [pendingArgs, setPendingArgs] = useState(null);
  // State updates too late to block the second press of a double tap.
  const isRunningRef = useRef(false);
  // Retry must use the latest `action`, since the user may have edited the form after the failure.
  const runAction = useLatestCallback(action);

  function reportError(error, retry) {
    if (!(error instanceof ApiError)) {
      reportCrash(error);
      feedback.showError('Something went wrong', retry);
    } else if (error.status !== 401 && !handleError?.(error)) {
      feedback.showError(error.message, error.isTransient ? retry : undefined);
    }
  }

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingArgs(args);
    feedback.dismissError();
    // Queued changes go first, since `action` may refer to an item that one of them creates.
    await queue
      .flush()
      .then(() => runAction(api, ...args))
      .then(sync.revalidateAll)
      .catch((error) => reportError(error, () => run(...args)));
    isRunningRef.current = false;
    setPendingArgs(null);
  }

  return { run, pendingArgs, isPending: pendingArgs !== null };
}
