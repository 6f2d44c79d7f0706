import { createContext, useContext } from 'react';
import { SortableList } from '../sortable/SortableList';
import { AgendaItem } from './AgendaItem';

// Rows read their item from a context, so that a tick does not re-render the sortable list.
const AgendaContext = createContext(null);

function SortableAgendaItem({ itemId, isDragging, onDragStart }) {
  const { agenda, actions } = useContext(AgendaContext);
  const item = agenda.find(({ id }) => id === itemId);
  // The list keeps its ids during a drag, even if a live update deletes an item.
  if (!item) return null;
  return (
    <AgendaItem
      item={item}
      isDragging={isDragging}
      onDragStart={onDragStart}
      onToggle={actions.toggleItem}
      onOpenMenu={actions.openItemMenu}
    />
  );
}

const renderItem = ({ item, drag, isActive }) => (
  <SortableAgendaItem key={item} itemId={item} isDragging={isActive} onDragStart={drag} />
);

/** The organiser's agenda rows. `actions` is from useAgendaActions. */
export function SortableAgenda({ agenda, actions, isDraggable }) {
  const layoutKey = agenda.map(({ title, outcome, carriedTo }) => [title, outcome, !carriedTo]);
  return (
    <AgendaContext value={{ agenda, actions }}>
      <SortableList
        ids={agenda.map(({ id }) => id)}
        isDraggable={isDraggable}
        layoutKey={layoutKey.join()}
        renderItem={renderItem}
        onReorder={actions.reorderItems}
      />
    </AgendaContext>
  );
}
