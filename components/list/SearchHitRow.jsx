import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { findMatchRanges } from '../../domain/fold';
import { formatMediumDate } from '../../utils/dates';
import { joinDetails } from '../../utils/labels';
import { Text } from '../Text';
import { LinkRow } from './LinkRow';

const EXCERPT_LENGTH = 200;
const EXCERPT_LEAD_LENGTH = 60;

/** Shortens a long `text`, such as an outcome, to the words around the first match of `query`. */
function getExcerpt(text, query) {
  if (text.length <= EXCERPT_LENGTH) return text;
  const matchStart = findMatchRanges(text, query)[0]?.[0] ?? 0;
  const start = text.lastIndexOf(' ', matchStart - EXCERPT_LEAD_LENGTH) + 1;
  const excerpt = truncate(text.slice(start), { length: EXCERPT_LENGTH, omission: '…' });
  return start > 0 ? `…${excerpt}` : excerpt;
}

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
      title={<HighlightedText text={getExcerpt(title, query)} query={query} />}
      subtitle={joinDetails(meetingTitle !== title && meetingTitle, formatMediumDate(startAt))}
      onPress={() => navigation.navigate('Meeting', { occurrenceId })}
    />
  );
}
