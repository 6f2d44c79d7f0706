import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content clear of the status bar, the notch and, on Android, the keyboard. */
export function SafeFrame({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <View
        role="main"
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
