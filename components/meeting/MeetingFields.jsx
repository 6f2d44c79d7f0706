import { View } from 'react-native';
import { addMonths } from '../../utils/dates';
import { formatDuration, parseDuration } from '../../utils/duration';
import { getMonthlyOptions, RECURRENCE_OPTIONS, resolveMonthlyBy } from '../../utils/meetingForm';
import { Chips } from '../form/Chips';
import { ChipsField } from '../form/ChipsField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';

const DURATION_OPTIONS = [30, 60, 90, 120].map((value) => ({
  value,
  label: formatDuration(value),
}));

/** The fields of the meeting editor. `form` is from useForm, with the values of meetingForm.js. */
export function MeetingFields({ form, autoFocus, repeatHint }) {
  const { values, getFieldProps } = form;
  const getInputProps = (field) => ({ ...getFieldProps(field), onSubmit: form.submit });
  const durationProps = getInputProps('duration');

  return (
    <>
      <TextField label="Title" autoFocus={autoFocus} {...getInputProps('title')} />
      <View className="flex-row flex-wrap gap-3">
        <DateField
          label="Date"
          className="shrink grow basis-[10.5rem]"
          {...getInputProps('date')}
        />
        <DateField
          label="Start time"
          mode="time"
          className="shrink grow basis-[9rem]"
          {...getInputProps('time')}
        />
      </View>
      <View className="gap-2">
        <TextField label="Duration" autoCapitalize="none" selectTextOnFocus {...durationProps} />
        <Chips
          label="Common lengths"
          options={DURATION_OPTIONS}
          value={parseDuration(values.duration)}
          onChange={(durationMin) => durationProps.onChange(formatDuration(durationMin))}
        />
      </View>
      <TextField label="Location" placeholder="Optional" {...getInputProps('location')} />
      <ChipsField
        label="Repeat"
        hint={repeatHint}
        options={RECURRENCE_OPTIONS}
        {...getFieldProps('recurrence')}
      />
      {values.recurrence === 'monthly' && (
        <ChipsField
          label="Each month"
          options={getMonthlyOptions(values.date)}
          {...getFieldProps('monthlyBy')}
          value={resolveMonthlyBy(values)}
        />
      )}
      {values.recurrence !== 'none' && (
        <DateField
          label="End date"
          hint="Optional. Without one, the meeting keeps repeating."
          isOptional
          suggestedValue={addMonths(values.date, 3)}
          {...getInputProps('recurrenceUntil')}
        />
      )}
    </>
  );
}
