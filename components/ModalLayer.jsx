import { Modal, View } from 'react-native';

/**
 * Presents `children` modally. With `isRoute` the navigator already presents them, and handles
 * Android's back button.
 */
export function ModalLayer({ isRoute, onDismiss, children }) {
  const content = (
    <View aria-modal onAccessibilityEscape={onDismiss} className="flex-1">
      {children}
    </View>
  );
  if (isRoute) return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
