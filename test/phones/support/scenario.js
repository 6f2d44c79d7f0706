import { createFakeBackend } from './fakeBackend';

export const AGENDA_TITLES = ['Prayer', 'Budget', 'Roof'];

/**
 * Creates a backend where Ruth organises a weekly "Staff meeting" with Sam. Its first occurrence
 * is today at 10:00 and has the agenda AGENDA_TITLES.
 */
export async function createScenario() {
  const backend = createFakeBackend();
  const ruth = backend.createAccount('Ruth Adeyemi');
  const sam = backend.createAccount('Sam Lee');
  const { id: seriesId, occurrenceId } = await ruth.api.createMeeting({
    title: 'Staff meeting',
    startAt: '2027-03-02T10:00:00-06:00',
    durationMin: 60,
    timeZone: 'America/Chicago',
    recurrence: 'weekly',
    participantIds: [sam.user.id],
  });
  const newItems = AGENDA_TITLES.map((title) => ({ title }));
  const { items } = await ruth.api.addAgendaItems(seriesId, occurrenceId, newItems);
  const fetchDetail = () => ruth.api.getOccurrence(occurrenceId);

  return {
    backend,
    ruth,
    sam,
    seriesId,
    occurrenceId,
    itemIds: Object.fromEntries(items.map(({ id, title }) => [title, id])),
    fetchDetail,
    fetchNote: async () => (await fetchDetail()).note.body,
    fetchDoneTitles: async () => getDoneTitles(await fetchDetail()),

    /** Saves Ruth's note as another of her devices would. */
    async saveNote(body) {
      const { note } = await fetchDetail();
      await ruth.api.saveNote(occurrenceId, { body, baseVersion: note.version });
    },
  };
}

export const getDoneTitles = ({ agenda }) =>
  agenda.filter(({ done }) => done).map(({ title }) => title);
