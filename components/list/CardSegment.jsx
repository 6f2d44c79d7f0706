import { View } from 'react-native';
import { Divider } from './Divider';

/** One row of a ListCard, for a virtualised list, whose rows cannot share a parent. */
export function CardSegment({ isFirst, isLast, children }) {
  const topClasses = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-line bg-card ${topClasses} ${bottomClasses}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
