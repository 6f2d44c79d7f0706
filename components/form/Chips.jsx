import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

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
