import { ListRow } from '../list/ListRow';
import { CheckIndicator } from './CheckIndicator';

export function CheckboxRow({ value, onChange, disabled, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      leading={<CheckIndicator isChecked={value} isDisabled={disabled} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
