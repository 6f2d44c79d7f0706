import { Platform, TextInput } from 'react-native';
import { Field, getInputClasses, useFocusOnError } from './Field';

/** An unframed text input. Given `onSubmit`, Enter submits even if it is `multiline`. */
export function TextBox({ label, onChange, onSubmit, multiline, className = '', ...props }) {
  // react-native-web ignores `submitBehavior`, and blurs a multiline input on submit.
  function submitOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  const submitProps = Platform.select({
    web: { onKeyPress: submitOnEnter },
    default: { submitBehavior: 'submit', onSubmitEditing: () => onSubmit() },
  });

  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      textAlignVertical={multiline ? 'top' : 'center'}
      className={`font-space text-[1rem] text-ink placeholder:text-muted web:leading-normal ${className}`}
      {...(onSubmit && { enterKeyHint: 'done', ...submitProps })}
      {...props}
    />
  );
}

export function TextField({ label, hint, error, className = '', ...props }) {
  const inputRef = useFocusOnError(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        ref={inputRef}
        label={label}
        aria-invalid={Boolean(error)}
        dataSet={{ grows: true, autofocus: props.autoFocus || undefined }}
        className={`${getInputClasses(error)} ${className}`}
        {...props}
      />
    </Field>
  );
}

/** Props for an input that takes email addresses. */
export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };
