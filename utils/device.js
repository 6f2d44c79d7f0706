import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import noop from 'lodash/noop';

/** A store build sets EXPO_PUBLIC_API_URL. Under Expo Go the API is at the bundler's host. */
function getServerUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl) return apiUrl.replace(/(\/api)?\/*$/, '');
  const { hostUri } = Constants.expoConfig;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL must be set when building the phone app');
  return `http://${hostUri}`;
}

export const SERVER_URL = getServerUrl();

NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityTest: async ({ ok }) => ok,
});

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getMarkerKey = (key) => `secureStore:${key}`;

/** The iOS keychain survives an uninstall, so a value counts only with its marker in AsyncStorage. */
const secureStorage = {
  async getItem(key) {
    const hasMarker = await AsyncStorage.getItem(getMarkerKey(key));
    return hasMarker ? SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  async removeItem(key) {
    await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    await AsyncStorage.removeItem(getMarkerKey(key));
  },
};

/** The platform services that the stores use. A phone has one app instance and a screen lock. */
export const device = {
  storage: AsyncStorage,
  secureStorage,
  createId: randomUUID,
  watchNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  watchOtherTabs: () => noop,
  watchIdle: () => noop,
  runWithLock: (lockName, task) => task(),
};
