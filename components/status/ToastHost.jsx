import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useStores';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Announcement } from './Announcement';

const VISIBLE_MS = 5000;
const VISIBLE_WITH_UNDO_MS = 10_000;
const TAB_BAR_CLEARANCE = 92;

function ToastContent({ message, undo }) {
  const feedback = useFeedback();

  function handleUndo() {
    feedback.dismissToast();
    undo();
  }

  // The right margin keeps the toast clear of the floating "+" button.
  return (
    <View className="ml-5 mr-22 md:ml-22 min-h-12 max-w-sheet flex-row items-center rounded-control bg-ink shadow-floating">
      <Announcement variant="label" tone="page" className="shrink px-4 py-3">
        {message}
      </Announcement>
      {undo && (
        <Touchable onPress={handleUndo} className="min-h-12 justify-center rounded-control px-4">
          <Text variant="label" tone="page" className="underline">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// A hidden toast stays mounted off screen, where its Undo button would still be focusable.
const TOAST_CONFIG = { app: ({ isVisible, props }) => isVisible && <ToastContent {...props} /> };

/** Renders the toast of the feedback store. */
export function ToastHost() {
  const toast = useStore(useFeedback(), (state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    Toast.show({ props: toast, visibilityTime: toast.undo ? VISIBLE_WITH_UNDO_MS : VISIBLE_MS });
    return () => Toast.hide();
  }, [toast]);

  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}
