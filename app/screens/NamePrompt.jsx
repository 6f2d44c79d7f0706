import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { ErrorBanner } from '../../components/status/ErrorBanner';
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
