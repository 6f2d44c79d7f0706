import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { moveItem } from '../utils/collections';
import { playSelectionHaptic } from '../utils/haptics';
import { useMutation } from './useMutation';
import { useFeedback, useWorkspace } from './useStores';

const REPEATING_DELETE_MESSAGE =
  'It will be removed from every meeting in this series, except those where it was ticked or has an outcome.';

/** The handlers of an agenda's rows. Their identities are stable, so a tick re-renders one row. */
export function useAgendaActions({ id: occurrenceId, seriesId, agenda }) {
  const { queue } = useWorkspace();
  const feedback = useFeedback();
  const navigation = useNavigation();
  const deletion = useMutation((api, itemId) => api.deleteAgendaItem(seriesId, itemId));

  const toggleItem = useLatestCallback((itemId) => {
    const { title, done } = agenda.find(({ id }) => id === itemId);
    queue.addChange({ type: 'tick', seriesId, occurrenceId, itemId, title, done: !done });
    playSelectionHaptic();
  });

  const reorderItems = useLatestCallback((itemIds) => {
    queue.addChange({ type: 'agendaOrder', seriesId, occurrenceId, itemIds });
  });

  async function confirmDeletion({ id, title, repeats }) {
    const isConfirmed = await feedback.confirmAction({
      title: `Delete “${title}”?`,
      message: repeats ? REPEATING_DELETE_MESSAGE : 'It will be removed from this agenda.',
      label: 'Delete',
    });
    if (isConfirmed) deletion.run(id);
  }

  const openItemMenu = useLatestCallback((itemId) => {
    const itemIds = agenda.map(({ id }) => id);
    const index = itemIds.indexOf(itemId);
    const item = agenda[index];
    const openSheet = (routeName) => navigation.navigate(routeName, { occurrenceId, itemId });
    const moveBy = (offset) => reorderItems(moveItem(itemIds, index, index + offset));

    feedback.showMenu(item.title, [
      {
        icon: 'chatbox-ellipses-outline',
        label: item.outcome ? 'Edit outcome' : 'Add outcome',
        onPress: () => openSheet('OutcomeEditor'),
      },
      { icon: 'create-outline', label: 'Rename', onPress: () => openSheet('AgendaItemEditor') },
      index > 0 && { icon: 'arrow-up', label: 'Move up', onPress: () => moveBy(-1) },
      index < agenda.length - 1 && {
        icon: 'arrow-down',
        label: 'Move down',
        onPress: () => moveBy(1),
      },
      {
        icon: 'trash-outline',
        label: 'Delete',
        variant: 'danger',
        onPress: () => confirmDeletion(item),
      },
    ]);
  });

  return { toggleItem, reorderItems, openItemMenu };
}
