import dayjs from 'dayjs';
import countBy from 'lodash/countBy';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { OccurrenceRow } from '../../components/list/OccurrenceRow';
import { MonthGrid } from '../../components/MonthGrid';
import { NewMeetingButton } from '../../components/NewMeetingButton';
import { QueryFallback } from '../../components/status/QueryFallback';
import { Text } from '../../components/Text';
import { useCurrentMinute } from '../../hooks/useClock';
import { useQuery } from '../../hooks/useQuery';
import { getMonthKey } from '../../utils/cacheKeys';
import { addMonths, formatLongDate, toDay, toMonth } from '../../utils/dates';

function DayList({ query, day, now }) {
  if (!query.data) return <QueryFallback query={query} />;
  const occurrences = query.data.filter(({ startAt }) => toDay(startAt) === day);
  if (occurrences.length === 0) {
    return (
      <Text tone="muted" className="px-0.5">
        No meetings on this day. Press + to plan one.
      </Text>
    );
  }
  return occurrences.map((occurrence) => (
    <OccurrenceRow key={occurrence.id} occurrence={occurrence} now={now} />
  ));
}

function MonthView({ selectedDay, now, onSelect }) {
  const query = useQuery(getMonthKey(toMonth(selectedDay)));
  const meetingCounts = countBy(
    query.data?.filter(({ cancelled }) => !cancelled),
    ({ startAt }) => toDay(startAt),
  );

  return (
    <View className="lg:flex-row lg:flex-wrap lg:items-start lg:gap-8">
      <View className="lg:shrink lg:grow lg:basis-[19rem]">
        <MonthGrid
          month={toMonth(selectedDay)}
          meetingCounts={meetingCounts}
          selectedDay={selectedDay}
          today={toDay(now)}
          onSelect={onSelect}
        />
      </View>
      <View className="lg:-mt-6 lg:shrink lg:grow lg:basis-[19rem]">
        <Section title={formatLongDate(selectedDay)}>
          <DayList query={query} day={selectedDay} now={now} />
        </Section>
      </View>
    </View>
  );
}

export function Calendar() {
  const now = useCurrentMinute();
  // Null follows today, also past midnight.
  const [pickedDay, setPickedDay] = useState(null);
  const today = toDay(now);
  const selectedDay = pickedDay ?? today;
  const month = toMonth(selectedDay);

  function changeMonth(offset) {
    const firstDay = addMonths(`${month}-01`, offset);
    setPickedDay(toMonth(firstDay) === toMonth(today) ? null : firstDay);
  }

  const header = (
    <ScreenHeader eyebrow={dayjs(month).format('YYYY')} title={dayjs(month).format('MMMM')}>
      <Button label="Today" variant="secondary" isCompact onPress={() => setPickedDay(null)} />
      <IconButton icon="chevron-back" label="Previous month" onPress={() => changeMonth(-1)} />
      <IconButton icon="chevron-forward" label="Next month" onPress={() => changeMonth(1)} />
    </ScreenHeader>
  );

  return (
    <Screen isWide header={header} floatingButton={<NewMeetingButton day={selectedDay} />}>
      <MonthView selectedDay={selectedDay} now={now} onSelect={setPickedDay} />
    </Screen>
  );
}
