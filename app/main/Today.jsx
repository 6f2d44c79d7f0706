import groupBy from 'lodash/groupBy';
import { AccountButton } from '../../components/layout/AccountButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { OccurrenceRow } from '../../components/list/OccurrenceRow';
import { NewMeetingButton } from '../../components/NewMeetingButton';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { Text } from '../../components/Text';
import { useCurrentMinute } from '../../hooks/useClock';
import { useQuery } from '../../hooks/useQuery';
import { KEYS, UPCOMING_DAYS } from '../../utils/cacheKeys';
import { addDays, formatLongDate, toDay } from '../../utils/dates';

function buildRows(occurrences, now, onCreate) {
  const today = toDay(now);
  const tomorrow = addDays(today, 1);
  const occurrencesByDay = groupBy(occurrences, ({ startAt }) => toDay(startAt));
  const renderOccurrence = (occurrence) => (
    <OccurrenceRow key={occurrence.id} occurrence={occurrence} now={now} />
  );

  const todayRows = occurrencesByDay[today]?.map(renderOccurrence) ?? [
    <EmptyState
      key="noneToday"
      icon="sunny-outline"
      title="No meetings today"
      action={{ label: 'Create a meeting', icon: 'add', onPress: onCreate }}
    />,
  ];

  const upcomingRows = Object.entries(occurrencesByDay).flatMap(([day, dayOccurrences]) => {
    const scheduled = dayOccurrences.filter(({ cancelled }) => !cancelled);
    if (day <= today || scheduled.length === 0) return [];
    return [
      <Text key={day} variant="label" headingLevel={3} className="px-0.5 pb-2 pt-0.5">
        {day === tomorrow ? 'Tomorrow' : formatLongDate(day)}
      </Text>,
      ...scheduled.map(renderOccurrence),
    ];
  });

  if (upcomingRows.length === 0) {
    upcomingRows.push(
      <Text key="noneUpcoming" tone="muted" className="px-0.5">
        Nothing is planned yet. Meetings that you create or are added to will appear here.
      </Text>,
    );
  }
  return [
    ...todayRows,
    <SectionHeader key="upcoming" title="Upcoming" trailing={`Next ${UPCOMING_DAYS} days`} />,
    ...upcomingRows,
  ];
}

export function Today({ navigation }) {
  const now = useCurrentMinute();
  const query = useQuery(KEYS.upcoming);
  const rows = query.data
    ? buildRows(query.data, now, () => navigation.navigate('NewMeeting'))
    : [<QueryFallback key="fallback" query={query} />];

  return (
    <ListScreen
      header={
        <ScreenHeader eyebrow={formatLongDate(now)} title="Today">
          <AccountButton />
        </ScreenHeader>
      }
      rows={rows}
      floatingButton={<NewMeetingButton />}
    />
  );
}
