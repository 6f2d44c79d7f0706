import { createContext, useRef, useState } from 'react';
import { Platform, ScrollView } from 'react-native';

/** Provides `{ getOffset, scrollTo, setScrollEnabled }` of the enclosing PageScrollView. */
export const PageScrollContext = createContext(null);

/** A screen's vertical ScrollView. On iOS it keeps the focused input above the keyboard. */
export function PageScrollView(props) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const [isScrollEnabled, setScrollEnabled] = useState(true);
  const controls = {
    setScrollEnabled,
    getOffset: () => offsetRef.current,
    scrollTo: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
  };

  function recordOffset({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <PageScrollContext value={controls}>
      <ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        // On the web this would hide the scrollbar. CSS touch-action does the job there.
        scrollEnabled={isScrollEnabled || Platform.OS === 'web'}
        onScroll={recordOffset}
        scrollEventThrottle={16}
        {...props}
      />
    </PageScrollContext>
  );
}
