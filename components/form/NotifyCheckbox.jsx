import { Card } from '../Card';
import { CheckboxRow } from './CheckboxRow';

/** Sets the `notify` query parameter of a write. */
export function NotifyCheckbox({ value, onChange, subtitle }) {
  return (
    <Card>
      <CheckboxRow title="Email them" subtitle={subtitle} value={value} onChange={onChange} />
    </Card>
  );
}
