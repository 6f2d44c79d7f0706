import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { useFeedback } from '../hooks/useStores';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Notice } from './Notice';
import { Text } from './Text';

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

/**
 * A Sheet for a `form` from useForm. It asks for confirmation before discarding edits. `footer`
 * stays visible above the submit button.
 */
export function FormSheet({ form, submitLabel = 'Save', footer, children, ...sheetProps }) {
  const navigation = useNavigation();
  const feedback = useFeedback();

  async function closeForm() {
    const canClose =
      !form.isDirty ||
      (await feedback.confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        label: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (!canClose) return;
    navigation.goBack();
    form.discardDraft();
  }

  return (
    <Sheet
      onClose={closeForm}
      footer={
        <>
          {footer}
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      }
      {...sheetProps}
    >
      {form.isRestored && (
        <Notice
          icon="create-outline"
          message="You had not saved these changes"
          action={{ label: 'Discard', onPress: form.discardDraft }}
        />
      )}
      {children}
    </Sheet>
  );
}
