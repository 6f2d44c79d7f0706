/** Runs the real <App> with the real `device`, and operates it as a user and the OS would. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { App } from '../../../app/App';
import { createStores } from '../../../context/stores';
import { device } from '../../../utils/device';
import { createScenario } from './scenario';
import { advanceTime } from './time';

const FRAME_MS = 20;
const measuredViews = new WeakSet();

/** Gives each new view a size, because Legend List shows no rows until it has measured them. */
function emitLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !measuredViews.has(view),
  );
  for (const view of views) {
    const height = view.type === 'RCTScrollView' ? 844 : 72;
    measuredViews.add(view);
    view.props.onLayout({
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
      persist() {},
    });
  }
}

/** Lets requests, effects and the renders that they cause finish. */
export async function waitForRender() {
  for (let frame = 0; frame < 3; frame += 1) {
    act(emitLayoutEvents);
    await advanceTime(FRAME_MS);
  }
}

/** Starts the app on a new phone with a new scenario. Returns the scenario and the phone's controls. */
export async function startPhone({ isSignedIn = true } = {}) {
  const scenario = await createScenario();
  const network = scenario.backend.createNetwork();
  const { token, user } = scenario.ruth;
  await AsyncStorage.clear();
  if (isSignedIn) await device.secureStorage.setItem('session', JSON.stringify({ token, user }));

  async function launchApp() {
    render(<App stores={createStores({ device, createApi: network.createApi })} />);
    await advanceTime(FRAME_MS);
    await waitForRender();
  }
  await launchApp();

  return {
    ...scenario,
    network,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
    async setOnline(isConnected) {
      const [listener] = NetInfo.addEventListener.mock.lastCall;
      network.setOnline(isConnected);
      act(() => void listener({ isConnected }));
      await waitForRender();
    },
  };
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForRender();
}

export const getInput = (label) =>
  screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');

export async function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
  await waitForRender();
}

export async function pressReturn(label) {
  fireEvent(getInput(label), 'submitEditing');
  await waitForRender();
}

/** Opens today's occurrence of the scenario's meeting from Today. */
export async function openMeeting() {
  fireEvent.press(screen.getAllByText('Staff meeting')[0]);
  await waitForRender();
}

export async function chooseFromMeetingMenu(choice) {
  await press('Meeting menu');
  await press(choice);
}

export async function signIn(backend, email) {
  await typeText('Email', email);
  await press('Email me a code');
  await typeText('Code', backend.getLastCode());
  await press('Sign in');
  await waitForRender();
}

/** Selects `localDateTime` in the native picker of the field `label`. */
export async function pickDateTime(label, localDateTime) {
  const timestamp = new Date(localDateTime).getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    NativeModules.RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
    return press(label);
  }
  // An empty field is a button that reveals the picker.
  if (screen.queryByRole('button', { name: label })) await press(label);
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
  await waitForRender();
}

export async function setAppState(appState) {
  act(() => AppState.emitChange(appState));
  await waitForRender();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForRender();
}

export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectHeading = (name) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
