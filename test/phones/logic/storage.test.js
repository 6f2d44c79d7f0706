import { CACHE_LIMITS, createCache } from '../../../context/cache';
import { getOccurrenceKey, getSearchKey, KEYS } from '../../../utils/cacheKeys';
import { openUserStorage } from '../../../utils/userStorage';
import { countCharacters, createFakeDevice, createFakeHardware } from '../support/fakeDevice';
import { startClient } from '../support/headlessClient';
import { createScenario } from '../support/scenario';
import { advanceTime } from '../support/time';

describe('the persisted cache', () => {
  let hardware;

  const openCache = async () =>
    createCache(await openUserStorage(createFakeDevice(hardware), 'cache', 'ruth'));

  /** Each day, the app starts, refetches the upcoming list and opens three new meetings. */
  async function simulateYear(noteLength) {
    for (let day = 1; day <= 365; day += 1) {
      const cache = await openCache();
      cache.set(KEYS.upcoming, { data: [day] });
      for (const name of ['a', 'b', 'c']) {
        cache.set(getOccurrenceKey(day + name), { data: { note: 'x'.repeat(noteLength) } });
      }
      await advanceTime(86_400_000);
    }
  }

  beforeEach(() => {
    hardware = createFakeHardware();
  });

  test('stays within its entry limit after a year of use', async () => {
    await simulateYear(100);
    expect(hardware.values.size).toBe(CACHE_LIMITS.entryCount);
  });

  test('stays within its size limit after a year of the longest notes', async () => {
    await simulateYear(20_000);
    const characterCount = countCharacters(hardware.values.values());
    expect(characterCount).toBeLessThanOrEqual(CACHE_LIMITS.characterCount);
  });

  test('evicts the least recently fetched entries', async () => {
    await simulateYear(100);
    const cache = await openCache();
    expect(cache.get(getOccurrenceKey('1a'))).toBeUndefined();
    expect(cache.get(KEYS.upcoming).data).toEqual([365]);
  });

  test('never holds a search', async () => {
    (await openCache()).set(getSearchKey('okafor'), { data: {} });
    await advanceTime(10);
    expect(hardware.values.size).toBe(0);
  });
});

describe('on a full device', () => {
  let scenario;
  let client;

  const listCacheKeys = () =>
    [...client.hardware.values.keys()].filter((key) => key.startsWith('cache:'));

  beforeEach(async () => {
    scenario = await createScenario();
    client = await startClient(scenario);
    await advanceTime(1000);
    client.hardware.capacity = countCharacters(client.hardware.values.values());
  });

  test('the cache is dropped to store a waiting change', async () => {
    client.network.setOnline(false);
    await client.typeNote('Call Ann');
    await advanceTime(10);

    expect(listCacheKeys()).toEqual([]);
    expect((await client.restart()).getQueueState().pending).toMatchObject([{ body: 'Call Ann' }]);
  });

  test('a retried write does not bring back a draft that was discarded meanwhile', async () => {
    const { drafts } = client.getWorkspace();
    drafts.setValue('newMeeting', { title: 'Lent course' });
    drafts.setValue('newMeeting', undefined);
    await advanceTime(10);
    expect((await client.restart()).getWorkspace().drafts.getState()).toEqual({});
  });

  describe('with no space even after dropping the cache', () => {
    beforeEach(async () => {
      client.hardware.capacity = 0;
      await client.typeNote('Call');
      await client.typeNote('Call Ann');
      await advanceTime(10);
    });

    test('the user is told to keep the app open', () => {
      expect(client.getFeedback().isStorageFull).toBe(true);
    });

    test('the change is sent from memory', async () => {
      await advanceTime(2000);
      expect(await scenario.fetchNote()).toBe('Call Ann');
    });

    test('a rejected note is reported once, not once for each keystroke', async () => {
      await scenario.ruth.api.deleteMeeting(scenario.seriesId);
      await advanceTime(2000);
      expect(client.getQueueState().rejected).toMatchObject([{ body: 'Call Ann' }]);
    });
  });
});
