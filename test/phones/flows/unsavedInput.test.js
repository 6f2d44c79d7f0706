import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../../domain/limits';
import {
  chooseFromMeetingMenu,
  expectText,
  getInput,
  openMeeting,
  press,
  startPhone,
  typeText,
} from '../support/phone';
import { advanceTime } from '../support/time';

const SLOW_REQUEST = { delayMs: 2000 };
let phone;

beforeEach(async () => {
  phone = await startPhone();
  await openMeeting();
});

test('an address typed during an invitation request is kept', async () => {
  await press(/Add people/);
  phone.network.setFaults(() => SLOW_REQUEST);
  await typeText('Invite by email', 'ann@example.org');
  await press('Invite');
  await typeText('Invite by email', 'ann@example.orgbob@');
  await advanceTime(SLOW_REQUEST.delayMs * 2);
  expect(getInput('Invite by email')).toHaveDisplayValue('bob@');
});

test('an open editor keeps its text when the meeting is deleted elsewhere', async () => {
  await chooseFromMeetingMenu('Edit');
  await typeText('Title', 'Staff prayers');
  await phone.ruth.api.deleteMeeting(phone.seriesId);
  await advanceTime(1000);
  expect(getInput('Title')).toHaveDisplayValue('Staff prayers');
});

test('a note over the limit can be copied from outside its meeting', async () => {
  await typeText('My notes', 'x'.repeat(LIMITS.noteLength + 1));
  await press('Back');
  expectText('Your note was not saved. It is too long.');
  expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
});

test('a delayed cancellation applies to the occurrence that it was chosen on', async () => {
  phone.network.setFaults(({ path }) => (path.endsWith('/note') ? SLOW_REQUEST : {}));
  await typeText('My notes', 'Visit Mrs Okafor');
  await chooseFromMeetingMenu('Delete');
  await press('This occurrence');
  await press(/Next occurrence/);
  await advanceTime(SLOW_REQUEST.delayMs * 2);
  expect((await phone.ruth.api.getOccurrence(phone.occurrenceId)).cancelled).toBe(true);
});
