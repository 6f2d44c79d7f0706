import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useStores';
import { Button } from '../Button';
import { Notice } from '../status/Notice';
import { Sheet } from './Sheet';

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
