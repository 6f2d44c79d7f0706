import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useCurrentUser } from '../hooks/useStores';
import { getInitials } from '../utils/labels';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

/** Opens Account on narrow screens. The sidebar does so on wide ones. */
export function AccountButton() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (useLayout().hasSidebar) return null;
  return (
    <Touchable
      aria-label="Account"
      onPress={() => navigation.navigate('Account')}
      className="min-h-11 min-w-11 items-center justify-center rounded-control border border-line bg-card p-1.5"
    >
      <Text variant="label" tone="accent">
        {getInitials(user)}
      </Text>
    </Touchable>
  );
}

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
