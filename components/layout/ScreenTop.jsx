import { View } from 'react-native';
import { SyncStatus } from '../status/SyncStatus';
import { WhenFocused } from './WhenFocused';

/** The top of a screen's scrolling content: its header, then the sync status. */
export function ScreenTop({ children }) {
  return (
    <>
      <View className="pb-4 pt-5 md:pt-8">{children}</View>
      <WhenFocused>
        <SyncStatus />
      </WhenFocused>
    </>
  );
}
