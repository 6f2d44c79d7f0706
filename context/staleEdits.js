import { mergeNotes } from '../utils/mergeNotes';

const MAX_EVENT_DELAY_MS = 500;

/**
 * A native text input reports keystrokes asynchronously. One that crosses a merge still has the text
 * from before it, and saving that text would delete the other device's lines.
 */
export function createStaleEditGuard() {
  let lastMerge = null;

  function recordMerge(occurrenceId, oldBody, newBody) {
    if (newBody !== oldBody) lastMerge = { occurrenceId, oldBody, newBody, mergedAt: Date.now() };
  }

  /** Returns `body`, with the last merge reapplied if `body` was typed on the text before it. */
  function rebaseEdit(occurrenceId, body) {
    if (lastMerge?.occurrenceId !== occurrenceId) return body;
    const { oldBody, newBody, mergedAt } = lastMerge;
    lastMerge = null;

    const getDistance = (text) => Math.abs(text.length - body.length);
    const isRecent = Date.now() - mergedAt <= MAX_EVENT_DELAY_MS;
    if (!isRecent || getDistance(newBody) < getDistance(oldBody)) return body;

    const rebasedBody = mergeNotes(body, oldBody, newBody).body;
    // The next keystroke can cross this merge too.
    recordMerge(occurrenceId, body, rebasedBody);
    return rebasedBody;
  }

  return { recordMerge, rebaseEdit };
}
