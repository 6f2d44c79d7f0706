import debounce from 'lodash/debounce';
import { ApiError } from '../utils/apiError';
import { reportCrash } from '../utils/crashReports';
import { CHANGE_KINDS, subjectOf } from './changeKinds';
import { createChangeList } from './changeList';

const TYPING_PAUSE_MS = 1000;
const OTHER_TAB_GRACE_MS = 3000;
const backoffMs = (failures) => Math.min(1000 * 2 ** failures, 30_000);

/** The one path of every write that works offline: store it, show it, send it in order. */
export function createWriteQueue({ shelf, api, device, feedback }) {
  const list = createChangeList(shelf);
  const { store } = list;
  const beingTyped = new Set();
  let onSent = null;
  let sending = null;
  let failures = 0;
  let retry;

  const nextToSend = () =>
    store.getState().waiting.find((change) => {
      const isReady = CHANGE_KINDS[change.kind].isReady?.(change) ?? true;
      return isReady && !beingTyped.has(subjectOf(change));
    });

  async function deliver(waiting) {
    const { beforeSending, send, afterReply } = CHANGE_KINDS[waiting.kind];
    const outgoing = beforeSending?.(waiting) ?? waiting;
    if (beforeSending) await list.put(outgoing);
    const reply = await send(api, outgoing);

    const latest = list.newestLike(outgoing);
    if (!latest) return;
    const { change = outgoing, isFinished = true, notice } = afterReply?.(reply, outgoing, latest) ?? {};
    if (notice && onSent) feedback.showToast(notice);
    if (!isFinished) return list.put(change);
    onSent?.(change);
    list.remove(change);
  }

  function setAsideIfRefused(change, error) {
    if (!(error instanceof ApiError) || error.isPassing || error.status === 401) throw error;
    const latest = list.newestLike(change);
    return latest && list.put({ ...latest, refusal: error.message });
  }

  async function deliverAll() {
    try {
      for (let change = nextToSend(); change; change = nextToSend()) {
        await deliver(change).catch((error) => setAsideIfRefused(change, error));
      }
      failures = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) reportCrash(error);
      if (onSent) retry = setTimeout(send, backoffMs(failures));
      failures += 1;
    }
    sending = null;
    store.setState({ stalled: failures > 0 });
  }

  function send() {
    clearTimeout(retry);
    sending ??= Promise.resolve().then(() => device.exclusively('writeQueue', deliverAll));
    return sending;
  }

  function sendNow() {
    sendAfterPause.cancel();
    beingTyped.clear();
    return send();
  }

  const sendAfterPause = debounce(sendNow, TYPING_PAUSE_MS);
  // A tab sends its own changes. This is for the one that is closed before it can.
  const sendForOtherTab = debounce(send, OTHER_TAB_GRACE_MS);

  function append(change) {
    const at = Math.max(Date.now(), (store.getState().waiting.at(-1)?.at ?? 0) + 1);
    return list.put({ ...change, id: device.newId(), at });
  }

  /** Keeps sending until the function that it gives is called. `listener` hears of each arrival. */
  function start(listener) {
    onSent = listener;
    const stopFollowing = list.followOtherTabs((sent) => (sent ? onSent(sent) : sendForOtherTab()));
    send();
    return () => {
      onSent = null;
      stopFollowing();
      clearTimeout(retry);
      sendAfterPause.cancel();
      sendForOtherTab.cancel();
    };
  }

  return {
    ...store,
    start,
    sendNow,
    add: (change) => append(change).then(send),

    /** Stores a keystroke. `shown` is the note as the server last gave it. */
    typeNote(occurrenceId, body, shown) {
      const fresh = { kind: 'note', occurrenceId, base: shown };
      beingTyped.add(subjectOf(fresh));
      sendAfterPause();
      return append({ ...(list.newestLike(fresh) ?? fresh), body });
    },

    discard: list.remove,
    discardAll: list.clear,
  };
}
