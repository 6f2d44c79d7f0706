import { Button } from '../../components/Button';
import { CenteredPage } from '../../components/CenteredPage';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TextField } from '../../components/TextField';
import { useNameForm } from '../../hooks/useNameForm';
import { useSignOut } from '../../hooks/useSignOut';

export function NamePrompt() {
  const form = useNameForm();
  const signOut = useSignOut();
  return (
    <CenteredPage title="Welcome" message="Your colleagues will see this name in their meetings.">
      <ErrorBanner />
      <TextField
        label="Your name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.getFieldProps('displayName')}
      />
      <Button label="Continue" isBusy={form.isSubmitting} onPress={form.submit} />
      <Button label="Sign out" variant="text" onPress={() => signOut.run({ everywhere: false })} />
    </CenteredPage>
  );
}
