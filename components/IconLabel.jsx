import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconLabel({ icon, children }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={15} />
      <Text variant="small" tone="muted" className="shrink">
        {children}
      </Text>
    </View>
  );
}
