import { createContext, useRef } from 'react';
import { ScrollView } from 'react-native';

/** Provides `{ getOffset, scrollTo }` of the enclosing PageScrollView. */
export const PageScrollContext = createContext(null);

/** A screen's vertical ScrollView. On iOS it keeps the focused input above the keyboard. */
export function PageScrollView(props) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const controls = {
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
        onScroll={recordOffset}
        scrollEventThrottle={16}
        {...props}
      />
    </PageScrollContext>
  );
}
