import { View } from 'react-native';
import { Card } from '../Card';
import { EmptyState } from './EmptyState';

function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2.5">
      {['w-1/2', 'w-2/3', 'w-2/5'].map((widthClass) => (
        <Card key={widthClass} className="gap-2.5 p-4">
          <View className={`h-4 rounded-full bg-line ${widthClass}`} />
          <View className="h-3 w-1/3 rounded-full bg-line" />
        </Card>
      ))}
    </View>
  );
}

function describeError({ status, message, isOffline }) {
  if (status === 403) {
    const advice = 'If you should be able to see this, ask its organiser to add you.';
    return { icon: 'lock-closed-outline', title: 'No access', message: advice };
  }
  if (status === 404) return { icon: 'trash-outline', title: 'No longer here', message };
  if (isOffline) {
    const advice = 'This is not on your device yet. It will load when you are connected.';
    return { icon: 'cloud-offline-outline', title: 'Not available offline', message: advice };
  }
  return { icon: 'alert-circle-outline', title: 'This could not be loaded', message };
}

/** What to render while `query` (from useQuery) has no data: a skeleton, or its error. */
export function QueryFallback({ query: { error, refetch } }) {
  if (!error) return <Skeleton />;
  const retryAction = { label: 'Try again', variant: 'secondary', onPress: refetch };
  return (
    <EmptyState {...describeError(error)} action={error.isInaccessible ? null : retryAction} />
  );
}
