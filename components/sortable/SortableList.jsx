import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { memo, useEffect } from 'react';
import { create } from 'zustand';

const useModuleStore = create(() => ({ DraggableList: null }));

/**
 * Loads the chunk with gesture-handler and Reanimated. If that fails, the list renders without drag
 * handles, and the next mount retries.
 */
export function loadDraggableList() {
  import('./DraggableList').then(({ DraggableList }) => {
    useModuleStore.setState({ DraggableList });
  }, noop);
}

/**
 * Renders `renderItem({ item: id, drag, isActive })` for each of `ids`, and calls
 * `onReorder(ids)` after a drag. `layoutKey` must change whenever a row's height can.
 */
export const SortableList = memo(function SortableList({ isDraggable, ...props }) {
  const { DraggableList } = useModuleStore();
  useEffect(() => loadDraggableList(), []);
  if (isDraggable && DraggableList) return <DraggableList {...props} />;
  return props.ids.map((item) => props.renderItem({ item }));
}, isEqual);
