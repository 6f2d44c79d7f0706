import keyBy from 'lodash/keyBy';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { SortableList } from '../sortable/SortableList';
import { AgendaItem } from './AgendaItem';

// Each row selects its item from a store, so that a tick re-renders only that row.
const AgendaContext = createContext(null);

function SortableAgendaItem({ itemId, isDragging, onDragStart }) {
  const { itemStore, actions } = useContext(AgendaContext);
  const item = useStore(itemStore, (itemsById) => itemsById[itemId]);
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

/** The first `rowCount` rows of the organiser's agenda. `actions` is from useAgendaActions. */
export function SortableAgenda({ agenda, rowCount, actions, isDraggable }) {
  const [itemStore] = useState(() => createStore(() => keyBy(agenda, 'id')));
  useLayoutEffect(() => itemStore.setState(keyBy(agenda, 'id'), true), [itemStore, agenda]);
  const layoutKey = agenda.map(({ title, outcome, carriedTo }) => [title, outcome, !carriedTo]);
  return (
    <AgendaContext value={{ itemStore, actions }}>
      <SortableList
        ids={agenda.slice(0, rowCount).map(({ id }) => id)}
        isDraggable={isDraggable}
        layoutKey={layoutKey.join()}
        renderItem={renderItem}
        onReorder={actions.reorderItems}
      />
    </AgendaContext>
  );
}
