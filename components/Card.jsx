import { View } from 'react-native';

export function Card({ className = '', ...props }) {
  return <View className={`rounded-card border border-line bg-card ${className}`} {...props} />;
}
