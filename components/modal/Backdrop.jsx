import { Pressable } from 'react-native';

/** Dims the screen behind a modal. Keyboard and screen reader users have a Close button instead. */
export function Backdrop({ onPress }) {
  // In a browser, the second click of the double click that opened the modal lands here.
  function handlePress(event) {
    const isRepeatClick = event.nativeEvent.detail > 1;
    if (!isRepeatClick) onPress();
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={handlePress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
