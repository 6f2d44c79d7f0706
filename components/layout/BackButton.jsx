import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}
