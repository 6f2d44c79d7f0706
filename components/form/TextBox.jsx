import { Platform, TextInput } from 'react-native';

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
