import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { colorScheme } from 'nativewind';
import { Platform } from 'react-native';
import { PALETTE } from '../../../domain/palette';
import {
  chooseFromMeetingMenu,
  expectHeading,
  expectText,
  getInput,
  openMeeting,
  press,
  pressReturn,
  setAppState,
  startPhone,
  typeText,
} from '../support/phone';
import { AGENDA_TITLES } from '../support/scenario';
import { advanceTime } from '../support/time';

const NOTE = 'Visit Mrs Okafor';

let phone;

const fetchAgendaTitles = async () => (await phone.fetchDetail()).agenda.map(({ title }) => title);

beforeEach(async () => {
  phone = await startPhone();
  await openMeeting();
});

describe('the agenda', () => {
  test('gains an item on Return', async () => {
    await typeText('Add agenda item', 'Flowers');
    await pressReturn('Add agenda item');
    expect(await fetchAgendaTitles()).toEqual([...AGENDA_TITLES, 'Flowers']);
  });

  test('counts and saves a tick', async () => {
    await press('Budget', 'checkbox');
    expectText('1 of 3 covered');
    expect(await phone.fetchDoneTitles()).toEqual(['Budget']);
  });

  test('is reordered by "Move up"', async () => {
    await press('Options for Roof');
    await press('Move up');
    expect(await fetchAgendaTitles()).toEqual(['Prayer', 'Roof', 'Budget']);
  });

  if (Platform.OS === 'android') {
    test('stops the page from scrolling while a drag handle is held', () => {
      const countScrollableViews = () =>
        screen.UNSAFE_root.findAll(
          ({ type, props }) => type === 'RCTScrollView' && props.scrollEnabled !== false,
        ).length;
      const initialCount = countScrollableViews();
      fireEvent(screen.getByLabelText('Drag to reorder Roof'), 'pressIn');
      expect(countScrollableViews()).toBe(initialCount - 1);
    });
  }

  test("shows another participant's tick live", async () => {
    await phone.sam.api.setAgendaItemDone(phone.occurrenceId, phone.itemIds.Roof, true);
    await advanceTime(300);
    expect(screen.getByRole('checkbox', { name: 'Roof' })).toBeChecked();
  });
});

describe('a note', () => {
  beforeEach(() => typeText('My notes', NOTE));

  test('shows Saving, then Saved', async () => {
    expectText('Saving');
    await advanceTime(1000);
    expectText('Saved');
    expect(await phone.fetchNote()).toBe(NOTE);
  });

  test('N10: lands on the occurrence where it was typed', async () => {
    await press('Next occurrence, 9 Mar');
    expect(getInput('My notes')).toHaveDisplayValue('');
    expect(await phone.fetchNote()).toBe(NOTE);
  });

  test('is sent at once when the app goes to the background', async () => {
    await setAppState('background');
    expect(await phone.fetchNote()).toBe(NOTE);
  });

  test('is offered for copying if its meeting is deleted before it is sent', async () => {
    await phone.ruth.api.deleteMeeting(phone.seriesId);
    await advanceTime(1000);
    await press('Copy text');
    expect(setStringAsync).toHaveBeenCalledWith(NOTE);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await advanceTime(1000);
    await phone.setOnline(false);
  });

  test('a tick and a note survive a restart and are sent on reconnect', async () => {
    await press('Budget', 'checkbox');
    await typeText('My notes', NOTE);
    await phone.restartApp();
    expectText("You're offline · 2 changes waiting");

    await phone.setOnline(true);
    expect(await phone.fetchDoneTitles()).toEqual(['Budget']);
    expect(await phone.fetchNote()).toBe(NOTE);
  });

  test("next week's meeting opens after a cold start, although it was never opened", async () => {
    await phone.restartApp();
    await openMeeting();
    await press('Next occurrence, 9 Mar');
    expectText('Tue 9 Mar · 10:00–11:00 AM');
  });
});

test('a read that takes 15 s shows the banner, and Retry loads it', async () => {
  phone.network.setFaults(() => ({ delayMs: Infinity }));
  await press('Next occurrence, 9 Mar');
  await advanceTime(15_000);
  expect(screen.getByRole('alert')).toHaveTextContent('The server took too long to answer');

  phone.network.clearFaults();
  await press('Retry');
  expectHeading('Staff meeting');
});

describe('printing', () => {
  beforeEach(async () => {
    await typeText('My notes', NOTE);
    await advanceTime(1000);
    await chooseFromMeetingMenu('Recap and print');
  });

  test('hands the agenda, but not the note, to the system dialog', async () => {
    await press('Print or save as PDF');
    const [{ html }] = printAsync.mock.lastCall;
    expect(html).toContain('Budget');
    expect(html).not.toContain(NOTE);
  });

  test('shows no error when the user closes the system dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await press('Print or save as PDF');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('the colours follow the system into dark mode', () => {
  act(() => colorScheme.set('dark'));
  expect(screen.getByText('Budget')).toHaveStyle({ color: PALETTE.dark.ink });
  act(() => colorScheme.set('light'));
  expect(screen.getByText('Budget')).toHaveStyle({ color: PALETTE.light.ink });
});

test('an icon has the colour of its tone', () => {
  const glyph = screen.getByRole('button', { name: 'Back' }).findByType('Text');
  expect(glyph).toHaveStyle({ color: PALETTE.light.accent, fontFamily: 'ionicons' });
});
