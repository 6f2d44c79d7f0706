import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { DateInput } from './DateInput';
import { Field } from './Field';

/** `value` is YYYY-MM-DD for `mode` 'date', HH:mm for 'time', or '' if `isOptional` and unset. */
export function DateField({ mode = 'date', hint, isOptional, className, ...inputProps }) {
  const { label, value, error, onChange } = inputProps;
  // Remounting is the only way to empty a browser input that holds a partly typed date.
  const [resetCount, setResetCount] = useState(0);

  function clearValue() {
    onChange('');
    setResetCount(resetCount + 1);
  }

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row items-center gap-2">
        <DateInput key={resetCount} mode={mode} {...inputProps} />
        {isOptional && value !== '' && (
          <IconButton icon="close" label="Clear date" onPress={clearValue} />
        )}
      </View>
    </Field>
  );
}
