import { Pressable } from 'react-native';

/** Dims the screen behind a modal. Keyboard and screen reader users have a Close button instead. */
export function Backdrop({ onPress }) {
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="absolute inset-0 bg-scrim" />
  );
}
