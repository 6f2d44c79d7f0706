import { useNavigation } from '@react-navigation/native';
import { findMatchRanges } from '../domain/fold';
import { formatMediumDate } from '../utils/dates';
import { joinDetails } from '../utils/labels';
import { LinkRow } from './ListRow';
import { Text } from './Text';

function HighlightedText({ text, query }) {
  const ranges = findMatchRanges(text, query);
  const segments = ranges.flatMap(([start, end], index) => [
    text.slice(ranges[index - 1]?.[1] ?? 0, start),
    <Text key={start} variant="strong" tone="accent" className="bg-tint">
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...segments, text.slice(ranges.at(-1)?.[1] ?? 0)];
}

export function SearchHitRow({ hit: { occurrenceId, title, meetingTitle, startAt }, query }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      title={<HighlightedText text={title} query={query} />}
      subtitle={joinDetails(meetingTitle !== title && meetingTitle, formatMediumDate(startAt))}
      onPress={() => navigation.navigate('Meeting', { occurrenceId })}
    />
  );
}
