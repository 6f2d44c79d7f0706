import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatTime, getEndTime } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/labels';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function getBadgeLabel({ cancelled, agendaCount, openAgendaCount }) {
  if (cancelled) return 'Cancelled';
  if (agendaCount === 0) return 'No agenda';
  return openAgendaCount === 0 ? 'All covered' : `${openAgendaCount} open`;
}

/** The row is highlighted while `now`, in milliseconds, is within the occurrence. */
export function OccurrenceRow({ occurrence, now }) {
  const navigation = useNavigation();
  const { id, title, location, startAt, durationMin, cancelled } = occurrence;
  const isInProgress = !cancelled && Date.parse(startAt) <= now && now < getEndTime(occurrence);
  const [time, period] = formatTime(startAt).split(' ');
  const titleProps = cancelled ? { tone: 'muted', className: 'line-through' } : {};

  return (
    <Touchable
      onPress={() => navigation.navigate('Meeting', { occurrenceId: id })}
      className={`mb-2.5 flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-card border px-4 py-3 ${isInProgress ? 'border-accent bg-tint' : 'border-line bg-card web:hover:border-edge'}`}
      dataSet={{ insetFocus: true }}
    >
      <View className="min-w-[3rem] self-start">
        <Text variant="strong" {...titleProps}>
          {time}
        </Text>
        {period && (
          <Text variant="small" tone="muted">
            {period}
          </Text>
        )}
      </View>
      <View className="shrink grow basis-[7rem]">
        <Text variant="strong" {...titleProps}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {isInProgress
            ? joinDetails('Now', location)
            : joinDetails(location, formatDuration(durationMin))}
        </Text>
      </View>
      <Badge label={getBadgeLabel(occurrence)} isFilled={isInProgress} />
    </Touchable>
  );
}
