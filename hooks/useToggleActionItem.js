import { playSelectionHaptic } from '../utils/haptics';
import { useFeedback, useWorkspace } from './useStores';

/** Returns a function that toggles an action item's status. `offersUndo` adds a toast with Undo. */
export function useToggleActionItem({ offersUndo }) {
  const { queue } = useWorkspace();
  const feedback = useFeedback();

  function setStatus(item, status) {
    const { seriesId, occurrenceId } = item;
    const actionItem = { ...item, status };
    queue.addChange({ type: 'actionStatus', seriesId, occurrenceId, actionItem });
  }

  return function toggleActionItem(item) {
    playSelectionHaptic();
    if (item.status === 'done') return setStatus(item, 'open');
    setStatus(item, 'done');
    if (offersUndo) feedback.showToast('Marked complete', () => setStatus(item, 'open'));
  };
}
