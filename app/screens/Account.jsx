import { View } from 'react-native';
import { CalendarFeed } from '../../components/account/CalendarFeed';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { LinkRow } from '../../components/list/LinkRow';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { QueryFallback } from '../../components/status/QueryFallback';
import { useMutation } from '../../hooks/useMutation';
import { useNameForm } from '../../hooks/useNameForm';
import { useQuery } from '../../hooks/useQuery';
import { useSignOut } from '../../hooks/useSignOut';
import { useCurrentUser, useFeedback } from '../../hooks/useStores';
import { KEYS } from '../../utils/cacheKeys';
import { saveTextFile } from '../../utils/saveFile';

function NameForm({ email }) {
  const feedback = useFeedback();
  const form = useNameForm(() => feedback.showToast('Name saved'));
  return (
    <View className="gap-2.5">
      <TextField
        label="Your name"
        hint={`Signed in as ${email}`}
        autoComplete="name"
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.getFieldProps('displayName')}
      />
      {form.isDirty && (
        <Button label="Save name" isBusy={form.isSubmitting} onPress={form.submit} />
      )}
    </View>
  );
}

function Preferences() {
  const query = useQuery(KEYS.preferences);
  const { run, pendingArgs } = useMutation((api, reminders) =>
    api.updatePreferences({ reminders }),
  );
  if (!query.data) {
    return (
      <Section title="Reminders and calendar">
        <QueryFallback query={query} />
      </Section>
    );
  }
  return (
    <>
      <Section title="Reminders">
        <Card>
          <SwitchRow
            icon="alarm-outline"
            title="Morning reminder"
            subtitle="An email at 7:00 when you have action items due that day"
            value={pendingArgs?.[0] ?? query.data.reminders}
            onChange={run}
          />
        </Card>
      </Section>
      <Section title="My calendar">
        <CalendarFeed isEnabled={query.data.calendarFeed} />
      </Section>
    </>
  );
}

function SignOutRows() {
  const feedback = useFeedback();
  const signOut = useSignOut();

  async function confirmSignOutEverywhere() {
    const isConfirmed = await feedback.confirmAction({
      icon: 'log-out-outline',
      title: 'Sign out everywhere?',
      message: 'Every phone and computer, this one too, will need a new code.',
      label: 'Sign out everywhere',
    });
    if (isConfirmed) signOut.run({ everywhere: true });
  }

  return (
    <ListCard className="mt-6">
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        onPress={() => signOut.run({ everywhere: false })}
      />
      <ListRow
        icon="shield-outline"
        title="Sign out everywhere"
        subtitle="If you have lost a phone, or forgot to sign out"
        onPress={confirmSignOutEverywhere}
      />
    </ListCard>
  );
}

export function Account({ navigation }) {
  const user = useCurrentUser();
  const download = useMutation(async (api) =>
    saveTextFile('vestry-notes.txt', await api.getExport()),
  );

  return (
    <Screen header={<ScreenHeader hasBackButton eyebrow="Vestry" title="Account" />}>
      <NameForm email={user.email} />
      {user.isAdmin && (
        <Section title="Administration">
          <Card>
            <LinkRow
              icon="people-outline"
              title="Team"
              subtitle="People, backups and mail"
              onPress={() => navigation.navigate('Team')}
            />
          </Card>
        </Section>
      )}
      <Preferences />
      <Section title="My data">
        <ListCard>
          <ListRow
            icon="download-outline"
            title="Download my notes"
            subtitle="With your action items and templates, as a text file"
            onPress={download.run}
          />
          <LinkRow
            icon="trash-outline"
            title="Deleted meetings"
            onPress={() => navigation.navigate('DeletedMeetings')}
          />
        </ListCard>
      </Section>
      <SignOutRows />
    </Screen>
  );
}
