import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../hooks/useStores';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Logo } from './Logo';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
          {tabs.map(({ name, title, icon }) => {
            const isActive = name === activeName;
            const tone = isActive ? 'onfill' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isActive}
                onPress={() => onSelect(name)}
                className={`min-h-11 flex-row items-center gap-3 rounded-full px-4 py-2 ${isActive ? 'bg-fill' : 'bg-transparent web:hover:bg-tint'}`}
              >
                <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} />
                <Text variant="strong" tone={tone} className="shrink">
                  {title}
                </Text>
              </Touchable>
            );
          })}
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
