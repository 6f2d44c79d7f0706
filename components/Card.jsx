import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Card({ className = '', ...props }) {
  return <View className={`rounded-card border border-line bg-card ${className}`} {...props} />;
}

export const Divider = () => <View className="mx-4 h-px bg-line" />;

/** A Card with a Divider between its children. */
export function ListCard({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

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
