import isEqual from 'lodash/isEqual';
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
export function useMutation(action, { handleError, waitsForQueue = true } = {}) {
  const { api, queue, sync } = useWorkspace();
  const feedback = useFeedback();
  const [pendingArgs, setPendingArgs] = useState(null);
  // State updates too late to block the second press of a double tap.
  const latestRunRef = useRef(null);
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

  // Queued changes go first, since `action` may refer to an item that one of them creates.
  const performAction = (args) =>
    Promise.resolve(waitsForQueue && queue.flush())
      .then(() => runAction(api, ...args))
      .then(sync.revalidateAll);

  /** A repeat of the run in progress is ignored. A run with other `args` waits for it. */
  async function run(...args) {
    const previousRun = latestRunRef.current;
    if (isEqual(previousRun?.args, args)) return;
    const promise = Promise.resolve(previousRun?.promise)
      .then(() => performAction(args))
      .catch((error) => reportError(error, () => run(...args)));
    latestRunRef.current = { args, promise };
    setPendingArgs(args);
    feedback.dismissError();

    await promise;
    if (latestRunRef.current.promise !== promise) return;
    latestRunRef.current = null;
    setPendingArgs(null);
  }

  return { run, pendingArgs, isPending: pendingArgs !== null };
}
