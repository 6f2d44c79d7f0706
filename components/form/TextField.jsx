import { useFocusOnError } from '../../hooks/useFocusOnError';
import { Field, getInputClasses } from './Field';
import { TextBox } from './TextBox';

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
