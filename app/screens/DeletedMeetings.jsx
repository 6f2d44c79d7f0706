import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { EmptyState } from '../../components/status/EmptyState';
import { QueryFallback } from '../../components/status/QueryFallback';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { useFeedback } from '../../hooks/useStores';
import { KEYS } from '../../utils/cacheKeys';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/labels';

function DeletedMeetingRow({ meeting: { id, title, repeatText, deletedAt } }) {
  const feedback = useFeedback();
  const restoration = useMutation(async (api) => {
    await api.restoreMeeting(id);
    feedback.showToast('Meeting restored');
  });

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(`Deleted ${formatShortDate(deletedAt)}`, repeatText)}
      action={
        <Button
          label="Restore"
          aria-label={`Restore ${title}`}
          variant="text"
          isCompact
          isBusy={restoration.isPending}
          onPress={restoration.run}
        />
      }
    />
  );
}

function DeletedMeetingList({ meetings }) {
  if (meetings.length === 0) {
    const message = 'If you delete a meeting that you organise, you can restore it here.';
    return <EmptyState icon="trash-outline" title="Nothing deleted" message={message} />;
  }
  return (
    <ListCard>
      {meetings.map((meeting) => (
        <DeletedMeetingRow key={meeting.id} meeting={meeting} />
      ))}
    </ListCard>
  );
}

export function DeletedMeetings() {
  const query = useQuery(KEYS.deletedMeetings);
  return (
    <Screen header={<ScreenHeader hasBackButton eyebrow="Meetings" title="Deleted" />}>
      {query.data ? <DeletedMeetingList meetings={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
