import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../hooks/useStores';
import { Avatar } from '../Avatar';
import { ListRow } from '../list/ListRow';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { TabButton } from './TabButton';

export function Sidebar({ tabs, activeName, onSelect, onOpenAccount }) {
  const user = useCurrentUser();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-[15rem] max-w-[36%] border-r border-line bg-card"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className="flex-row items-center gap-3 p-6">
          <Logo size={38} />
          <Text variant="heading">Vestry</Text>
        </View>
        <View role="tablist" aria-orientation="vertical" className="grow gap-1.5 px-4 pt-1">
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isActive={tab.name === activeName}
              onSelect={onSelect}
              textVariant="strong"
              className="min-h-11 flex-row gap-3 rounded-full px-4 py-2"
            />
          ))}
        </View>
        <View className="p-2 pb-3">
          <ListRow
            leading={<Avatar user={user} />}
            title={user.displayName}
            subtitle="Account"
            onPress={onOpenAccount}
          />
        </View>
      </ScrollView>
    </View>
  );
}
