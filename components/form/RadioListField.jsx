import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { CheckIndicator } from './CheckIndicator';
import { Field } from './Field';

/** A radio group with one row for each of `options`: `{ value, label, subtitle }`. */
export function RadioListField({ label, options, value, error, onChange }) {
  return (
    <Field label={label} error={error}>
      <ListCard role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            leading={<CheckIndicator isRound isChecked={option.value === value} />}
            title={option.label}
            subtitle={option.subtitle}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
