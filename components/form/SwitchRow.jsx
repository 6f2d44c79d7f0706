import { View } from 'react-native';
import { ListRow } from '../list/ListRow';

export function SwitchRow({ value, onChange, ...props }) {
  const trackClasses = value ? 'items-end bg-fill' : 'items-start bg-edge';
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View className={`w-12 rounded-full p-0.5 ${trackClasses}`}>
          <View className="h-6 w-6 rounded-full bg-onfill" />
        </View>
      }
      {...props}
    />
  );
}
