import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';
import { useMutation } from '../../hooks/useMutation';
import { useFeedback } from '../../hooks/useStores';
import { Button } from '../Button';
import { SwitchRow } from '../form/SwitchRow';
import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { Text } from '../Text';

function FeedUrl({ url }) {
  const feedback = useFeedback();

  async function copyUrl() {
    if (await setStringAsync(url)) feedback.showToast('Address copied');
  }

  return (
    <View className="gap-3 p-4">
      <Text variant="small" selectable className="rounded-box bg-tint p-3">
        {url}
      </Text>
      <Button label="Copy address" icon="copy-outline" onPress={copyUrl} />
      <Text variant="small" tone="muted">
        In Google Calendar choose “From URL”, in Apple Calendar “New Calendar Subscription”, or in
        Outlook “Subscribe from web”. The address is shown only now. Keep it secret: anyone who has
        it can see your meetings’ titles, times and places.
      </Text>
    </View>
  );
}

/** The server stores only a hash of the feed's secret, so the URL is known only after creation. */
export function CalendarFeed({ isEnabled }) {
  const feedback = useFeedback();
  const [url, setUrl] = useState(null);

  const { run, pendingArgs } = useMutation(async (api, shouldEnable) => {
    if (shouldEnable) return setUrl((await api.createCalendarFeed()).url);
    await api.deleteCalendarFeed();
    setUrl(null);
  });

  async function confirmRevocation(label, shouldEnable) {
    const isConfirmed = await feedback.confirmAction({
      icon: 'calendar-outline',
      title: `${label} the calendar address?`,
      message: 'Calendars that use the current address will stop updating.',
      label,
    });
    if (isConfirmed) run(shouldEnable);
  }

  return (
    <ListCard>
      <SwitchRow
        icon="calendar-outline"
        title="Calendar address"
        subtitle="See your meetings in Google, Apple or Outlook"
        value={pendingArgs?.[0] ?? isEnabled}
        onChange={(value) => (value ? run(true) : confirmRevocation('Turn off', false))}
      />
      {url && <FeedUrl url={url} />}
      {isEnabled && (
        <ListRow
          icon="refresh"
          title="Replace the address"
          onPress={() => confirmRevocation('Replace', true)}
        />
      )}
    </ListCard>
  );
}
