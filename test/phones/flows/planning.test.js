import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { PALETTE } from '../../../domain/palette';
import { FAULTS } from '../support/fakeBackend';
import {
  chooseFromMeetingMenu,
  expectHeading,
  expectText,
  getInput,
  openMeeting,
  pickDateTime,
  press,
  pressAndroidBack,
  startPhone,
  typeText,
} from '../support/phone';
import { AGENDA_TITLES } from '../support/scenario';
import { advanceTime } from '../support/time';

let phone;

async function fetchMarchStarts(title) {
  const range = ['2027-03-01T06:00:00Z', '2027-04-01T05:00:00Z'];
  const { occurrences } = await phone.ruth.api.listOccurrences(...range);
  return occurrences.filter((other) => other.title === title).map(({ startAt }) => startAt);
}

beforeEach(async () => {
  phone = await startPhone();
});

describe('a new meeting', () => {
  beforeEach(async () => {
    await press('New meeting');
    await typeText('Title', 'Lent course');
  });

  test('takes its dates and time from the native pickers', async () => {
    await pickDateTime('Date', '2027-03-11T12:00');
    await pickDateTime('Start time', '2001-01-01T19:30');
    await press('Weekly', 'radio');
    await pickDateTime('End date', '2027-03-18T12:00');
    await press('Save');

    expectText('Thu 11 Mar · 7:30–8:30 PM');
    const expected = ['2027-03-12T01:30:00.000Z', '2027-03-19T00:30:00.000Z'];
    expect(await fetchMarchStarts('Lent course')).toEqual(expected);
  });

  test('is saved by Retry after a server error', async () => {
    phone.network.setFaults(({ method }) => method === 'post' && FAULTS.serverError);
    await press('Save');
    expectText('Something went wrong on the server');

    phone.network.clearFaults();
    await press('Retry');
    expectHeading('Lent course');
  });

  test('P2: is created once by Retry after a lost response', async () => {
    phone.network.setFaults(({ method }) => method === 'post' && FAULTS.loseResponse);
    await press('Save');
    phone.network.clearFaults();
    await press('Retry');
    expect(await fetchMarchStarts('Lent course')).toHaveLength(1);
  });

  test('keeps its form when saved offline', async () => {
    await phone.setOnline(false);
    await press('Save');
    expectText("You're offline");
    expect(getInput('Title')).toHaveDisplayValue('Lent course');
  });

  test('keeps its form when the system ends the app', async () => {
    await phone.restartApp();
    await press('New meeting');
    expect(getInput('Title')).toHaveDisplayValue('Lent course');
  });
});

test('"This occurrence only" moves one meeting of a series', async () => {
  await openMeeting();
  await chooseFromMeetingMenu('Edit');
  await pickDateTime('Start time', '2001-01-01T14:00');
  await press('Save');
  await press('This occurrence only');

  const [first, second] = await fetchMarchStarts('Staff meeting');
  expect([first, second]).toEqual(['2027-03-02T20:00:00.000Z', '2027-03-09T16:00:00.000Z']);
});

test('Undo brings back a deleted meeting', async () => {
  await openMeeting();
  await chooseFromMeetingMenu('Delete');
  await press('All occurrences');
  expectText('No meetings today');

  await press('Undo');
  expectText('3 open');
});

test('Calendar opens the meeting of the selected day', async () => {
  await press('Calendar', 'tab');
  await press('Tuesday 16 March, 1 meeting');
  await openMeeting();
  expectText('Tue 16 Mar · 10:00–11:00 AM');
});

describe('the participant picker', () => {
  beforeEach(async () => {
    phone.backend.createAccount('Ann Baker');
    await openMeeting();
    await press('Add people');
  });

  test('adds a person from the directory', async () => {
    await press('Ann Baker', 'checkbox');
    const { participants } = (await phone.fetchDetail()).meeting;
    expect(participants.map(({ displayName }) => displayName)).toContain('Ann Baker');
  });

  test('lists an invited address as "Invited"', async () => {
    await typeText('Invite by email', 'Joy Park <Joy@example.org>');
    await press('Invite');
    expectText('joy@example.org');
    expectText('Invited');
  });
});

test('an agenda saved as a template is applied to all occurrences', async () => {
  await openMeeting();
  await chooseFromMeetingMenu('Save agenda as template');
  await typeText('Template name', 'Weekly basics');
  await press('Save');
  await chooseFromMeetingMenu('Apply template');
  await press('Weekly basics');
  await press('All occurrences');

  const { agenda } = await phone.ruth.api.getOccurrence((await phone.fetchDetail()).nextId);
  expect(agenda.map(({ title }) => title)).toEqual(AGENDA_TITLES);
});

test('a search result appears while typing and opens its meeting', async () => {
  await press('Search', 'tab');
  await typeText('Search', 'bud');
  await advanceTime(250);
  expectHeading('Agenda items');

  await press('Budget');
  expectText('0 of 3 covered');
});

describe('an action item that was due yesterday', () => {
  beforeEach(async () => {
    await openMeeting();
    await press('Add action item');
    await typeText('Title', 'Call the roofer');
    await pickDateTime('Due date', '2027-03-01T12:00');
    await press('Save');
    await press('Back');
    await press('Action Items', 'tab');
  });

  test('is red in the Action Items tab', () => {
    expect(screen.getByText('Call the roofer')).toHaveStyle({ color: PALETTE.light.overdue });
  });

  test('leaves the open list when ticked', async () => {
    await press('Call the roofer', 'checkbox');
    expectText('All done');
    expect((await phone.fetchDetail()).actionItems).toMatchObject([{ status: 'done' }]);
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('returns from a meeting to Today', async () => {
      await openMeeting();
      await pressAndroidBack();
      expectHeading('Today');
    });

    test('closes an untouched form, and only that', async () => {
      await openMeeting();
      await chooseFromMeetingMenu('Edit');
      await pressAndroidBack();
      expectText('0 of 3 covered');
    });

    test('asks before discarding an edited form', async () => {
      await press('New meeting');
      await typeText('Title', 'Lent course');
      await pressAndroidBack();
      expectHeading('Discard your changes?');
    });

    test('closes a menu', async () => {
      await openMeeting();
      await press('Meeting menu');
      // Android delivers the button to an open Modal instead of BackHandler.
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
      expect(screen.queryByText('Apply template')).toBeNull();
    });
  });
}
