import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/status/EmptyState';

export function NotFound({ navigation }) {
  const openToday = () => navigation.popTo('Tabs', { screen: 'Today' });
  return (
    <Screen header={<ScreenHeader eyebrow="Vestry" title="Page not found" />}>
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to Today', onPress: openToday }}
      />
    </Screen>
  );
}
