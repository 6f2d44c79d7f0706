import { formatCount } from '../domain/text';
import { formatMediumDate } from '../utils/dates';
import { useMutation } from './useMutation';
import { useFeedback } from './useStores';

/** Returns the carry-over mutation, and the number of agenda items that it would copy. */
export function useCarryOver({ id, agenda, nextId }) {
  const feedback = useFeedback();
  const mutation = useMutation(async (api) => {
    const { count, startAt } = await api.carryOverAgenda(id);
    feedback.showToast(
      `${formatCount(count, 'item')} carried over to ${formatMediumDate(startAt)}`,
    );
  });
  const items = agenda.filter(({ done, repeats, carriedTo }) => !done && !repeats && !carriedTo);
  return { ...mutation, itemCount: nextId ? items.length : 0 };
}
