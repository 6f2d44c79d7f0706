import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

/** A store build is given its server. Under Expo Go the server answers at the bundler's host. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/(\/api)?\/*$/, '') ||
  `http://${Constants.expoConfig.hostUri}`;

NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityTest: async ({ ok }) => ok,
});

const SECURE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const nothingToWatch = () => () => {};

/** What the stores need of a phone. It has one copy of the app, and its own screen lock. */
export const device = {
  storage: AsyncStorage,
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE),
  },
  newId: randomUUID,
  watchNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  watchOtherTabs: nothingToWatch,
  watchIdle: nothingToWatch,
  exclusively: (name, task) => task(),
};
