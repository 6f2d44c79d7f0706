import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useLayout } from '../../hooks/useLayout';
import { usePermission } from '../../hooks/usePermission';
import { formatLongDate, formatMediumDate, formatTimeRange } from '../../utils/dates';
import { joinDetails } from '../../utils/labels';
import { getPendingInvitations } from '../../utils/meetings';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { IconLabel } from '../IconLabel';
import { BackButton } from '../layout/BackButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MeetingMenuButton } from './MeetingMenuButton';

const MAX_AVATAR_COUNT = 4;

function SiblingButton({ direction, occurrenceId, startAt, dateFormat, ...iconProps }) {
  const navigation = useNavigation();
  if (!occurrenceId) return null;
  const date = dayjs(startAt).format(dateFormat);
  return (
    <Button
      variant="secondary"
      isCompact
      label={date}
      aria-label={`${direction} occurrence, ${date}`}
      className="max-[374px]:!gap-0 max-[374px]:!px-2"
      onPress={() => navigation.setParams({ occurrenceId })}
      {...iconProps}
    />
  );
}

function Toolbar({ detail }) {
  const dateFormat = detail.recurrence === 'yearly' ? 'YYYY' : 'D MMM';
  return (
    <View className="shrink flex-row flex-wrap justify-end gap-2">
      <SiblingButton
        direction="Previous"
        icon="chevron-back"
        occurrenceId={detail.previousId}
        startAt={detail.previousStartAt}
        dateFormat={dateFormat}
      />
      <SiblingButton
        direction="Next"
        trailingIcon="chevron-forward"
        occurrenceId={detail.nextId}
        startAt={detail.nextStartAt}
        dateFormat={dateFormat}
      />
      {/* The key binds a write in progress to the occurrence that it was started on. */}
      <MeetingMenuButton key={detail.id} detail={detail} />
    </View>
  );
}

function ParticipantsButton({ occurrenceId, meeting }) {
  const navigation = useNavigation();
  const canEdit = usePermission(meeting, 'editParticipants');
  const invitedCount = getPendingInvitations(meeting).length;
  const summary = joinDetails(
    formatCount(meeting.participants.length, 'person', 'people'),
    invitedCount > 0 && `${invitedCount} invited`,
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('Participants', { occurrenceId })}
      className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-2.5 self-start rounded-control"
    >
      <View className="flex-row pr-1.5">
        {meeting.participants.slice(0, MAX_AVATAR_COUNT).map((user) => (
          <Avatar key={user.id} user={user} className="-mr-1.5" />
        ))}
      </View>
      <Text variant="small" tone="muted" className="shrink">
        {summary}
      </Text>
      {canEdit && (
        <Text variant="label" tone="accent">
          Add people
        </Text>
      )}
    </Touchable>
  );
}

function Summary({ detail, formatDate }) {
  const { id, title, location, startAt, cancelled, meeting } = detail;
  return (
    <View className="shrink grow gap-1">
      <Text variant="eyebrow" tone="accent">
        {joinDetails(formatDate(startAt), formatTimeRange(detail))}
      </Text>
      <Text variant="title" headingLevel={1} className={cancelled ? 'line-through' : ''}>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 py-0.5">
        {Boolean(location) && <IconLabel icon="location-outline">{location}</IconLabel>}
        {Boolean(meeting.repeatText) && <IconLabel icon="repeat">{meeting.repeatText}</IconLabel>}
      </View>
      <ParticipantsButton occurrenceId={id} meeting={meeting} />
    </View>
  );
}

export function MeetingHeader({ detail }) {
  const { hasTwoColumns } = useLayout();
  return (
    <View className={detail ? '-mb-3 gap-4' : ''}>
      <View className="flex-row items-start justify-between gap-2 lg:gap-4">
        <BackButton />
        {detail && hasTwoColumns && (
          <View className="min-w-[40%] flex-1">
            <Summary detail={detail} formatDate={formatLongDate} />
          </View>
        )}
        {detail && <Toolbar detail={detail} />}
      </View>
      {detail && !hasTwoColumns && <Summary detail={detail} formatDate={formatMediumDate} />}
    </View>
  );
}
