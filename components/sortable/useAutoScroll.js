import { useContext, useEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { PageScrollContext } from '../layout/PageScrollView';

const EDGE_SIZE = 96;
const MIN_DRAG_DISTANCE = 12;
const MAX_STEP = 16;
const FRAME_MS = 16;

/** Returns the pixels to scroll this frame, for a row at window coordinates `top` to `bottom`. */
function getScrollStep(top, bottom, dragDistance) {
  const topOverlap = EDGE_SIZE - top;
  const bottomOverlap = bottom - (Dimensions.get('window').height - EDGE_SIZE);
  if (dragDistance < -MIN_DRAG_DISTANCE && topOverlap > 0) {
    return -Math.min(MAX_STEP, topOverlap / 4);
  }
  if (dragDistance > MIN_DRAG_DISTANCE && bottomOverlap > 0) {
    return Math.min(MAX_STEP, bottomOverlap / 4);
  }
  return 0;
}

/**
 * Scrolls the enclosing PageScrollView while the dragged row is near an edge of the window.
 * `scrollOffset` accumulates the page's movement, which the list adds to the row's translation.
 */
export function useAutoScroll() {
  const page = useContext(PageScrollContext);
  const scrollOffset = useSharedValue(0);
  const listRef = useRef(null);
  const animatedValuesRef = useRef(null);
  const timerRef = useRef(null);

  const stopAutoScroll = useLatestCallback(() => {
    clearInterval(timerRef.current);
    page.setScrollEnabled(true);
  });
  useEffect(() => stopAutoScroll, [stopAutoScroll]);

  function startAutoScroll() {
    const { hoverOffset, activeCellSize, touchTranslate } = animatedValuesRef.current;
    // A swipe that began outside a handle leaves its translation behind.
    touchTranslate.set(0);
    const origin = page.getOffset() - scrollOffset.get();

    function scrollOneFrame(listLeft, listTop) {
      const top = listTop + hoverOffset.get();
      const step = getScrollStep(top, top + activeCellSize.get(), touchTranslate.get());
      scrollOffset.set(page.getOffset() - origin);
      if (step !== 0) page.scrollTo(page.getOffset() + step);
    }

    stopAutoScroll();
    // Otherwise the page's native scroll gesture cancels the drag.
    page.setScrollEnabled(false);
    timerRef.current = setInterval(
      () => listRef.current?.measureInWindow(scrollOneFrame),
      FRAME_MS,
    );
  }

  function setAnimatedValues(animatedValues) {
    animatedValuesRef.current = animatedValues;
  }

  return { listRef, scrollOffset, setAnimatedValues, startAutoScroll, stopAutoScroll };
}
