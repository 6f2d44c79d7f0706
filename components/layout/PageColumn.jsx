import { View } from 'react-native';

/** Centres its children within the page's margins and maximum width. */
export function PageColumn({ isWide, className = '', children }) {
  const widthClass = isWide ? 'max-w-wide' : 'max-w-page';
  return (
    <View className={`mx-auto w-full px-5 md:px-8 ${widthClass} ${className}`}>{children}</View>
  );
}
