import { Pressable } from 'react-native';

/** A Pressable with a default role, pressed feedback, and Space-key activation for every role. */
export function Touchable({ role = 'button', className = '', onPress, disabled, ...props }) {
  // react-native-web handles Space only for role="button".
  function handleKeyDown(event) {
    if (role === 'button' || event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}
