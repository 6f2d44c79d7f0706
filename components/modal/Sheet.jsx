import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../IconButton';
import { ErrorBanner } from '../status/ErrorBanner';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

/** The frame of a modal route: a bottom sheet on phones, and centred on wider screens. */
export function Sheet({ title, subtitle, footer, onClose, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCentred = useLayout().hasSidebar;
  const closeSheet = () => (onClose ? onClose() : navigation.goBack());

  return (
    <ModalLayer isRoute label={title} onDismiss={closeSheet}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${isCentred ? 'justify-center pb-4' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 16 }}
        >
          <Backdrop onPress={closeSheet} />
          <View
            className={`w-full max-w-sheet shrink border border-line bg-page ${isCentred ? 'rounded-dialog' : 'rounded-t-dialog'}`}
            style={{ paddingBottom: isCentred ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
              <Text variant="heading" headingLevel={1} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={closeSheet} />
            </View>
            <ErrorBanner className="mx-5 mb-3" />
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5 pb-5 pt-1">
                {Boolean(subtitle) && <Text tone="muted">{subtitle}</Text>}
                {children}
              </View>
            </ScrollView>
            {footer && <View className="gap-2 border-t border-line px-5 py-4">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
