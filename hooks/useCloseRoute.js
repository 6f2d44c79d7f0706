import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the current route, unless the user already left it. */
export function useCloseRoute() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
