import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from './TabButton';

/** The phone tab bar. It is in the normal layout flow, so it never covers content. */
export function TabBar({ tabs, activeName, onSelect }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="bg-page px-2.5 pt-1"
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      <View
        role="tablist"
        className="mx-auto w-full max-w-sheet flex-row flex-wrap rounded-[20px] min-[360px]:rounded-[32px] border border-line bg-card p-1 shadow-floating"
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={tab.name === activeName}
            onSelect={onSelect}
            textVariant="caption"
            className="min-h-13 min-w-11 grow justify-center gap-0.5 rounded-control py-1.5 min-[360px]:rounded-full min-[360px]:px-1"
          />
        ))}
      </View>
    </View>
  );
}
