import dayjs from 'dayjs';
import { View } from 'react-native';
import { formatCount } from '../domain/text';
import { formatLongDate } from '../utils/dates';
import { FIRST_WEEKDAY } from '../utils/locale';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_INITIALS = [...'SMTWTFS'];
const COLUMN_CLASS = 'w-[14.28%]';

function DayCell({ day, meetingCount, isSelected, isToday, onSelect }) {
  const unselectedClasses = `bg-transparent ${isToday ? 'border-accent' : 'border-transparent'}`;
  const label = [formatLongDate(day), meetingCount > 0 && formatCount(meetingCount, 'meeting')];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      aria-current={isToday ? 'date' : undefined}
      onPress={() => onSelect(day)}
      className={`min-h-12 items-center rounded-control border-2 pb-3 pt-1.5 lg:pb-5 lg:pt-3.5 ${COLUMN_CLASS} ${isSelected ? 'border-fill bg-fill' : unselectedClasses}`}
    >
      <Text
        variant="medium"
        tone={isSelected ? 'onfill' : 'ink'}
        maxFontSizeMultiplier={1.6}
        className="web:whitespace-nowrap"
      >
        {Number(day.slice(8))}
      </Text>
      {meetingCount > 0 && (
        <View
          className={`absolute bottom-1.5 h-1.5 w-1.5 rounded-full lg:bottom-3 ${isSelected ? 'bg-onfill' : 'bg-accent'}`}
        />
      )}
    </Touchable>
  );
}

/** `month` is YYYY-MM. `meetingCounts` maps a day to its number of meetings. */
export function MonthGrid({ month, meetingCounts, selectedDay, today, onSelect }) {
  const firstDate = dayjs(month);
  const leadingCount = (firstDate.day() - FIRST_WEEKDAY + 7) % 7;
  const days = Array.from(
    { length: firstDate.daysInMonth() },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );

  return (
    <Card className="p-2">
      <View aria-hidden className="flex-row py-2">
        {WEEKDAY_INITIALS.map((_, index) => (
          <Text key={index} variant="label" tone="muted" className={`text-center ${COLUMN_CLASS}`}>
            {WEEKDAY_INITIALS[(index + FIRST_WEEKDAY) % 7]}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {Array.from({ length: leadingCount }, (_, index) => (
          <View key={index} className={COLUMN_CLASS} />
        ))}
        {days.map((day, index) => (
          <DayCell
            key={index}
            day={day}
            meetingCount={meetingCounts[day] ?? 0}
            isSelected={day === selectedDay}
            isToday={day === today}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Card>
  );
}
