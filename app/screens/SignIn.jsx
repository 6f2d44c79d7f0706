import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/form/CheckboxRow';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/form/TextField';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { ListRow } from '../../components/list/ListRow';
import { Announcement } from '../../components/status/Announcement';
import { Notice } from '../../components/status/Notice';
import { IDLE_TIMEOUT_MINUTES } from '../../context/session';
import { LIMITS } from '../../domain/limits';
import { useSignIn } from '../../hooks/useSignIn';
import { getInstallHint, setPageTitle } from '../../utils/page';

const END_REASON_MESSAGES = {
  expired: 'Your sign-in has expired. Sign in again to carry on where you were.',
  idle: `You were signed out after ${IDLE_TIMEOUT_MINUTES} minutes without activity.`,
};

function EmailStep({ signIn, endReason }) {
  const [installHint] = useState(getInstallHint);
  const endMessage = END_REASON_MESSAGES[endReason];
  return (
    <CenteredPage
      title="Sign in"
      message="Agendas, private notes and action items for your church’s staff. We’ll email you a code, so there is no password."
    >
      {endMessage && <Notice icon="time-outline" message={endMessage} />}
      <TextField
        label="Email"
        autoComplete="email"
        value={signIn.emailText}
        error={signIn.error}
        onChange={signIn.setEmailText}
        onSubmit={signIn.requestCode}
        {...EMAIL_INPUT_PROPS}
      />
      {Platform.OS === 'web' && (
        <Card>
          <CheckboxRow
            title="This is a shared computer"
            subtitle={`Sign me out after ${IDLE_TIMEOUT_MINUTES} idle minutes`}
            value={signIn.isSharedDevice}
            onChange={signIn.setIsSharedDevice}
          />
        </Card>
      )}
      <Button
        label={signIn.error ? 'Retry' : 'Email me a code'}
        isBusy={signIn.isPending}
        onPress={signIn.requestCode}
      />
      {installHint && (
        <Card className="mt-2">
          <ListRow
            icon="phone-portrait-outline"
            title="First, put Vestry on your home screen"
            subtitle={installHint}
          />
        </Card>
      )}
    </CenteredPage>
  );
}

function CodeStep({ signIn }) {
  return (
    <CenteredPage
      title="Check your email"
      message={`If ${signIn.email} is on the team, its ${LIMITS.codeDigits}-digit code is on the way.`}
    >
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="tracking-[4px]"
        value={signIn.codeText}
        error={signIn.error}
        onChange={signIn.setCodeText}
        onSubmit={signIn.submitCode}
      />
      <Button
        label={signIn.error ? 'Retry' : 'Sign in'}
        isBusy={signIn.isPending}
        onPress={signIn.submitCode}
      />
      <Announcement variant="small" tone="muted" className="pt-2">
        {signIn.requestCount > 1
          ? 'Sent again. If nothing arrives, ask a colleague to invite you to a meeting.'
          : 'No code? Check your spam folder, send it again, or ask a colleague for an invitation.'}
      </Announcement>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Send again" variant="secondary" isCompact onPress={signIn.requestCode} />
        <Button label="Use another address" variant="text" isCompact onPress={signIn.resetEmail} />
      </View>
    </CenteredPage>
  );
}

/** Renders outside the navigator, so that the URL of a deep link survives signing in. */
export function SignIn({ endReason }) {
  const signIn = useSignIn();
  useEffect(() => setPageTitle('Sign in · Vestry'), []);
  if (signIn.email) return <CodeStep signIn={signIn} />;
  return <EmailStep signIn={signIn} endReason={endReason} />;
}
