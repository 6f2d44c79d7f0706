import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LIMITS } from '../../domain/limits';
import { moveItem } from '../../utils/collections';
import { playSelectionHaptic } from '../../utils/haptics';
import { useAutoScroll } from './useAutoScroll';

const getKey = (id) => id;
// A browser lays out every child of a flex container again when one of them changes.
const CONTENT_STYLE = Platform.select({ web: { display: 'block' } });
const RELEASE_TIMEOUT_MS = 100;
const DROP_SPRING = { damping: 40, mass: 0.3, stiffness: 700, overshootClamping: true };

/**
 * In a browser, onLayout fires on a resize but not on a move, so the rows below a resized row keep
 * stale offsets. An invisible width change whenever `layoutKey` changes makes every row re-measure.
 */
function useRemeasureStyle(layoutKey) {
  const [state, setState] = useState({ layoutKey, isInset: false });
  if (state.layoutKey !== layoutKey) setState({ layoutKey, isInset: !state.isInset });
  return { marginRight: Platform.OS === 'web' && state.isInset ? 0.1 : 0 };
}

/** See SortableList for the props. */
export function DraggableList({ ids, layoutKey, renderItem, onReorder }) {
  // New data would cancel a drag in progress, so the ids are frozen until it ends.
  const [frozenIds, setFrozenIds] = useState(null);
  const [resetCount, setResetCount] = useState(0);
  /** The index that the dragged row would drop at, or null once it is released. */
  const targetIndexRef = useRef(null);
  const releaseTimerRef = useRef(null);
  const remeasureStyle = useRemeasureStyle(layoutKey);
  const { listRef, scrollOffset, setAnimatedValues, startAutoScroll, stopAutoScroll } =
    useAutoScroll();
  const data = frozenIds ?? ids;

  function setTargetIndex(index) {
    targetIndexRef.current = index;
    playSelectionHaptic();
  }

  function commitOrder(fromIndex, toIndex) {
    const newIds = moveItem(data, fromIndex, toIndex);
    if (fromIndex !== toIndex && !isEqual(newIds, ids)) onReorder(newIds);
  }

  function handleDragBegin(index) {
    clearTimeout(releaseTimerRef.current);
    setTargetIndex(index);
    setFrozenIds(ids);
    startAutoScroll();
  }

  // onDragEnd fires only after the drop animation, when the screen may already be closed.
  function handleRelease(fromIndex) {
    stopAutoScroll();
    commitOrder(fromIndex, targetIndexRef.current ?? fromIndex);
    targetIndexRef.current = null;
  }

  function handleDragEnd({ from, to }) {
    commitOrder(from, to);
    setFrozenIds(null);
  }

  // The list reports no release for a cancelled touch or a one-frame tap. A remount ends that drag.
  function scheduleReleaseCheck() {
    // On native platforms the pan gesture cancels the pointer whenever a drag starts moving.
    if (Platform.OS !== 'web') return;
    releaseTimerRef.current = setTimeout(() => {
      if (targetIndexRef.current === null) return;
      targetIndexRef.current = null;
      stopAutoScroll();
      setFrozenIds(null);
      setResetCount((count) => count + 1);
    }, RELEASE_TIMEOUT_MS);
  }

  return (
    <GestureHandlerRootView style={remeasureStyle}>
      <View
        ref={listRef}
        collapsable={false}
        dataSet={{ sortable: true }}
        onPointerUp={scheduleReleaseCheck}
        onPointerCancel={scheduleReleaseCheck}
      >
        <DraggableFlatList
          key={resetCount}
          data={data}
          keyExtractor={getKey}
          renderItem={renderItem}
          contentContainerStyle={CONTENT_STYLE}
          scrollEnabled={false}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={LIMITS.agendaItems}
          activationDistance={frozenIds ? 1 : 20}
          animationConfig={DROP_SPRING}
          outerScrollOffset={scrollOffset}
          onAnimValInit={setAnimatedValues}
          onDragBegin={handleDragBegin}
          onPlaceholderIndexChange={setTargetIndex}
          onRelease={handleRelease}
          onDragEnd={handleDragEnd}
        />
      </View>
    </GestureHandlerRootView>
  );
}
