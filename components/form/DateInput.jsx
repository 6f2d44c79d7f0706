import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, View } from 'react-native';
import { formatMediumDate, formatTime, toDay } from '../../utils/dates';
import { FIRST_WEEKDAY, USES_24_HOURS } from '../../utils/locale';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getInputClasses } from './Field';

const MODES = {
  date: { parse: (day) => dayjs(`${day}T12:00`), serialize: toDay, format: formatMediumDate },
  time: {
    // Any date without a clock change will do, since only the time is read back.
    parse: (time) => dayjs(`2001-01-01T${time}`),
    serialize: (date) => dayjs(date).format('HH:mm'),
    format: formatTime,
  },
};

/** The platform's date or time picker. An empty `value` opens at `suggestedValue`. */
export function DateInput({ label, mode, value, suggestedValue, error, onChange }) {
  const { parse, serialize, format } = MODES[mode];
  const date = parse(value || suggestedValue).toDate();
  const pickerProps = {
    mode,
    value: date,
    onValueChange: (event, selectedDate) => onChange(serialize(selectedDate)),
  };

  // The compact iOS picker is its own button, but it cannot show an empty value.
  if (Platform.OS === 'ios' && value) {
    return (
      <View className="min-h-12 flex-1 items-start justify-center">
        <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />
      </View>
    );
  }

  function openPicker() {
    if (Platform.OS === 'ios') return onChange(suggestedValue);
    const androidProps = { is24Hour: USES_24_HOURS, firstDayOfWeek: FIRST_WEEKDAY };
    DateTimePickerAndroid.open({ ...pickerProps, ...androidProps });
  }

  const text = value ? format(date) : 'Choose a date';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={openPicker}
      className={`flex-1 ${getInputClasses(error)}`}
    >
      <Text tone={value ? 'ink' : 'muted'}>{text}</Text>
    </Touchable>
  );
}
