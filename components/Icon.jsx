import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { TONE_CLASSES } from './Text';

/** App loads this with the text fonts, so an icon is one Text with no loading state of its own. */
export const ICON_FONT = Ionicons.font;

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'muted' }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size, lineHeight: size }}
      className={`web:select-none ${TONE_CLASSES[tone]}`}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}
