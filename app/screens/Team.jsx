import { ServerHealth } from '../../components/account/ServerHealth';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { QueryFallback } from '../../components/status/QueryFallback';
import { getDisplayName } from '../../domain/users';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { useFeedback, useWorkspace } from '../../hooks/useStores';
import { KEYS } from '../../utils/cacheKeys';
import { joinDetails } from '../../utils/labels';

function ActivationButton({ user }) {
  const feedback = useFeedback();
  const { run, isPending } = useMutation((api, active) => api.setUserActive(user.id, active));
  const name = getDisplayName(user);

  async function confirmDeactivation() {
    const isConfirmed = await feedback.confirmAction({
      icon: 'person-remove-outline',
      title: `Deactivate ${name}?`,
      message:
        'They are signed out at once and leave every meeting. Each meeting that they organise passes to its longest-standing participant.',
      label: 'Deactivate',
    });
    if (isConfirmed) run(false);
  }

  return user.active ? (
    <IconButton
      isPlain
      icon="person-remove-outline"
      label={`Deactivate ${name}`}
      onPress={confirmDeactivation}
    />
  ) : (
    <Button
      label="Bring back"
      aria-label={`Bring back ${name}`}
      variant="text"
      isCompact
      isBusy={isPending}
      onPress={() => run(true)}
    />
  );
}

function TeamSections({ team, onAddPeople }) {
  const { userId } = useWorkspace();
  const activeUsers = team.users.filter(({ active }) => active);
  const inactiveUsers = team.users.filter(({ active }) => !active);
  const renderUser = (user) => (
    <ListRow
      key={user.id}
      leading={<Avatar user={user} />}
      title={getDisplayName(user)}
      subtitle={joinDetails(user.isAdmin && 'Administrator', user.displayName && user.email)}
      action={user.id !== userId && <ActivationButton user={user} />}
    />
  );

  return (
    <>
      <ServerHealth team={team} />
      <Section title="People" trailing={`${activeUsers.length} active`}>
        <ListCard>
          <ListRow icon="add" title="Add people" tone="accent" onPress={onAddPeople} />
          {activeUsers.map(renderUser)}
        </ListCard>
      </Section>
      {inactiveUsers.length > 0 && (
        <Section title="Deactivated">
          <ListCard>{inactiveUsers.map(renderUser)}</ListCard>
        </Section>
      )}
    </>
  );
}

export function Team({ navigation }) {
  const query = useQuery(KEYS.team);
  return (
    <Screen header={<ScreenHeader hasBackButton eyebrow="Account" title="Team" />}>
      {query.data ? (
        <TeamSections team={query.data} onAddPeople={() => navigation.navigate('AddPeople')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
