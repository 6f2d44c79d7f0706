import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A centred icon, title and message. */
export function IconHeading({ icon, title, message }) {
  return (
    <View className="items-center gap-2">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-card bg-tint">
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" headingLevel={2} className="max-w-full text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="w-full max-w-dialog text-center">
          {message}
        </Text>
      )}
    </View>
  );
}
