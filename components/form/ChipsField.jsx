import { Chips } from './Chips';
import { Field } from './Field';

export function ChipsField({ hint, error, ...props }) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Chips {...props} />
    </Field>
  );
}
