import { View } from 'react-native';

export const Divider = () => <View className="mx-4 h-px bg-line" />;
