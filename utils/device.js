import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import noop from 'lodash/noop';

/** A store build sets EXPO_PUBLIC_API_URL. Under Expo Go the API is at the bundler's host. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/(\/api)?\/*$/, '') ||
  `http://${Constants.expoConfig.hostUri}`;

NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityTest: async ({ ok }) => ok,
});

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The platform services that the stores use. A phone has one app instance and a screen lock. */
export const device = {
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  createId: randomUUID,
  watchNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  watchOtherTabs: () => noop,
  watchIdle: () => noop,
  runWithLock: (lockName, task) => task(),
};
