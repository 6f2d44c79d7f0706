import { View } from 'react-native';
import { ListCard } from './Card';
import { CheckIndicator } from './Checkbox';
import { Field } from './Field';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A radio group of short `options`, each `{ value, label }`, as wrapping chips. */
export function Chips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClasses = isSelected ? 'border-fill bg-fill' : 'border-line bg-card';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-control border px-3.5 py-2 ${stateClasses}`}
          >
            <Text variant="label" tone={isSelected ? 'onfill' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ChipsField({ hint, error, ...props }) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Chips {...props} />
    </Field>
  );
}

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
