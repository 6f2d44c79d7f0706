/**
 * Each fixture is the queue and drafts that a release left on an offline phone. Every later release
 * must open them, so a fixture is never edited. `<name>` stands for an id of the scenario.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import release1 from '../fixtures/release-1.0.0.json';
import { chooseFromMeetingMenu, getInput, openMeeting, press, startPhone } from '../support/phone';

let phone;

async function restartWithEntries(entries) {
  const { seriesId, occurrenceId, itemIds, ruth } = phone;
  const ids = { ...itemIds, seriesId, occurrenceId, userId: ruth.user.id };
  const insertIds = (text) => text.replace(/<(\w+)>/g, (placeholder, name) => ids[name]);
  for (const [key, value] of Object.entries(entries)) {
    await AsyncStorage.setItem(insertIds(key), insertIds(JSON.stringify(value)));
  }
  await phone.restartApp();
}

beforeEach(async () => {
  phone = await startPhone();
});

describe('the storage of release 1.0.0', () => {
  beforeEach(() => restartWithEntries(release1));

  test('has every type of queued change sent', async () => {
    expect(await phone.fetchDetail()).toMatchObject({
      agenda: [
        { title: 'Prayer' },
        { title: 'Roof' },
        { title: 'Budget', done: true, outcome: 'Approved' },
        { title: 'Flowers' },
      ],
      actionItems: [{ title: 'Call the roofer', dueDate: '2027-03-03', status: 'done' }],
      note: { body: 'Visit Mrs Okafor' },
    });
  });

  test('has its draft of a new meeting restored', async () => {
    await press('New meeting');
    expect(getInput('Title')).toHaveDisplayValue('Lent course');
  });

  test('has its drafts on an existing meeting restored', async () => {
    await openMeeting();
    expect(getInput('Add agenda item')).toHaveDisplayValue('Easter rota');
    await chooseFromMeetingMenu('Edit');
    expect(getInput('Location')).toHaveDisplayValue('Side chapel');
  });
});

test("a change of a later release's type is kept, and does not block the queue", async () => {
  const futureChange = { id: 'future', type: 'attendance', createdAt: 1 };
  await restartWithEntries({ 'queue:<userId>:future': futureChange, ...release1 });

  expect(await phone.fetchDoneTitles()).toEqual(['Budget']);
  expect(await AsyncStorage.getAllKeys()).toContain(`queue:${phone.ruth.user.id}:future`);
});
