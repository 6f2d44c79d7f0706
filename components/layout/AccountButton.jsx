import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { useCurrentUser } from '../../hooks/useStores';
import { getInitials } from '../../utils/labels';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Opens Account on narrow screens. The sidebar does so on wide ones. */
export function AccountButton() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (useLayout().hasSidebar) return null;
  return (
    <Touchable
      aria-label="Account"
      onPress={() => navigation.navigate('Account')}
      className="min-h-11 min-w-11 items-center justify-center rounded-control border border-line bg-card p-1.5"
    >
      <Text variant="label" tone="accent">
        {getInitials(user)}
      </Text>
    </Touchable>
  );
}
