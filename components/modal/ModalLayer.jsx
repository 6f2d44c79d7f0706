import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Sends Android's back button to `onDismiss`, which can ask before discarding a form. */
function RouteLayer({ onDismiss, children }) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onDismiss]);

  return children;
}

function DialogLayer({ onDismiss, children }) {
  // The keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  // On iOS a Modal is a view controller, and UIKit drops a presentation that starts during another's
  // dismissal. Most choices open a sheet or another dialog in the render that closes this one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/** Presents `children` modally. With `isRoute` the navigator already presents them. */
export function ModalLayer({ isRoute, onDismiss, children }) {
  const Layer = isRoute ? RouteLayer : DialogLayer;
  return (
    <Layer onDismiss={onDismiss}>
      <View onAccessibilityEscape={onDismiss} className="flex-1">
        {children}
      </View>
    </Layer>
  );
}
