import { View } from 'react-native';
import { getInitials } from '../utils/labels';
import { Text } from './Text';

export function Avatar({ user, className = '' }) {
  return (
    <View
      aria-hidden
      className={`min-h-9 min-w-9 items-center justify-center rounded-full border-2 border-page bg-tint p-1 ${className}`}
    >
      <Text variant="caption" tone="accent">
        {getInitials(user)}
      </Text>
    </View>
  );
}
