/** Replaces the native modules that jest-expo does not implement. */
import { NativeModules, Platform, UIManager } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { hostUri: 'localhost:8081' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: process.env.TZ }],
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitChange: (newState) => [...listeners].forEach((listener) => listener(newState)),
  };
  return { __esModule: true, default: appState };
});

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);

// Reanimated is a third of the compilation time, so only the Android project loads the drag list.
// On iOS, the agenda renders as it does until that chunk has loaded.
if (Platform.OS === 'ios') jest.doMock('../../../components/sortable/DraggableList', () => ({}));
