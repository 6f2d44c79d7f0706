import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { TONE_CLASSES } from './Text';

/** A decorative icon. Its box has a fixed size, so the layout does not shift when the font loads. */
export function Icon({ name, size = 20, tone = 'muted' }) {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} className={TONE_CLASSES[tone]} />
    </View>
  );
}
