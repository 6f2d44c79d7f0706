import { View } from 'react-native';
import { Text } from './Text';

export function Badge({ label, isFilled }) {
  return (
    <View className={`rounded-full px-2.5 py-1 ${isFilled ? 'bg-fill' : 'bg-tint'}`}>
      <Text variant="caption" tone={isFilled ? 'onfill' : 'accent'}>
        {label}
      </Text>
    </View>
  );
}
