import { View } from 'react-native';
import { Text } from '../Text';
import { BackButton } from './BackButton';

/** `eyebrow` and `title` render in capitals, so neither may be user input. `children` are buttons. */
export function ScreenHeader({ eyebrow, title, hasBackButton, children }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      {hasBackButton && <BackButton />}
      <View className="shrink grow">
        <Text variant="eyebrow" tone="accent">
          {eyebrow}
        </Text>
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
      </View>
      {children && <View className="shrink flex-row flex-wrap items-center gap-2">{children}</View>}
    </View>
  );
}
