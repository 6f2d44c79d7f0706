/** Gives every test a fresh fake clock, and fails it if it writes to the console. */
import './nativeModules';
import { format } from 'node:util';

// react-native-draggable-flatlist 4.0.3 uses this deprecated module.
const KNOWN_WARNING = 'InteractionManager has been deprecated';

const consoleMessages = [];

// NativeWind reports a class that remounts a component through console.log.
for (const method of ['log', 'warn', 'error']) {
  console[method] = (...args) => consoleMessages.push(format(...args));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  expect(messages.filter((message) => !message.startsWith(KNOWN_WARNING))).toEqual([]);
});
