import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { FAULTS } from '../support/fakeBackend';
import {
  chooseFromMeetingMenu,
  expectHeading,
  expectText,
  getInput,
  openMeeting,
  press,
  setAppState,
  signIn,
  startPhone,
  typeText,
} from '../support/phone';
import { advanceTime } from '../support/time';

let phone;

describe('signing in', () => {
  beforeEach(async () => {
    phone = await startPhone({ isSignedIn: false });
  });

  test('replaces the splash screen', () => {
    expectHeading('Sign in');
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('asks a new user for their name, then opens an empty Today', async () => {
    await signIn(phone.backend, 'ann@stmarks.example');
    await typeText('Your name', 'Ann Baker');
    await press('Continue');
    expectText('No meetings today');
  });

  test('keeps the token in the secure store only', async () => {
    await signIn(phone.backend, phone.ruth.user.email);
    const { token } = phone.network.requests.at(-1);
    expect(await SecureStore.getItemAsync('session')).toContain(token);
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      token,
    );
  });

  test('offers Retry after a failure', async () => {
    phone.network.setFaults(() => FAULTS.serverError);
    await typeText('Email', phone.ruth.user.email);
    await press('Email me a code');
    phone.network.clearFaults();
    await press('Retry');
    expectHeading('Check your email');
  });

  test('opens the link that started the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`vestry://meetings/${phone.occurrenceId}`);
    await signIn(phone.backend, phone.sam.user.email);
    expectText('0 of 3 covered');
  });
});

describe('after a 401 in an open form', () => {
  beforeEach(async () => {
    phone = await startPhone();
    await openMeeting();
    await chooseFromMeetingMenu('Edit');
    await typeText('Title', 'Staff prayers');
    phone.network.setFaults(() => FAULTS.unauthorized);
    await setAppState('active');
    phone.network.clearFaults();
  });

  test('the same user returns to the form and its text', async () => {
    await signIn(phone.backend, phone.ruth.user.email);
    expect(getInput('Title')).toHaveDisplayValue('Staff prayers');
  });

  test('another user starts at Today', async () => {
    await signIn(phone.backend, phone.sam.user.email);
    expectHeading('Today');
  });
});

describe('while signed in', () => {
  beforeEach(async () => {
    phone = await startPhone();
  });

  test('T8: resuming the next morning shows the new day', async () => {
    await setAppState('background');
    jest.setSystemTime(new Date('2027-03-03T07:00'));
    await setAppState('active');
    expectText('Wednesday 3 March');
    expectText('No meetings today');
  });

  test('"Download my notes" shares a text file', async () => {
    await phone.saveNote('Visit Mrs Okafor');
    await press('Account');
    await press('Download my notes');
    const [uri] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toContain('Visit Mrs Okafor');
  });

  test('signing out deletes the shared file', async () => {
    await press('Account');
    await press('Download my notes');
    await press('Sign out');
    const [uri] = shareAsync.mock.lastCall;
    expect(new File(uri).exists).toBe(false);
  });

  test('a reinstall ignores the token that the keychain kept', async () => {
    await AsyncStorage.clear();
    await phone.restartApp();
    expectHeading('Sign in');
  });

  test('signing out does not wait for a slow request', async () => {
    await openMeeting();
    phone.network.setFaults(() => ({ delayMs: 14_000 }));
    await typeText('My notes', 'Visit Mrs Okafor');
    await press('Back');
    await press('Account');
    await press('Sign out');
    await advanceTime(1000);
    expectHeading('1 change not sent yet');
  });

  test('a restored new meeting keeps the date that it was started with', async () => {
    await press('New meeting');
    await typeText('Title', 'Choir');
    jest.setSystemTime(new Date('2027-03-05T07:00'));
    await phone.restartApp();
    await press('New meeting');
    await press('Save');
    expectText(/^Tue 2 Mar/);
  });

  test('signing out empties the secure store and the cache', async () => {
    await press('Account');
    await press('Sign out');
    expect(await SecureStore.getItemAsync('session')).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
