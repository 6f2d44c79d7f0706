import assert from 'node:assert/strict';
import { test } from 'node:test';
import { letterHtml, letterText } from '../../domain/letter.js';
import { agendaLetter, recapLetter } from '../../domain/recap.js';

const ruth = { id: 'ruth', displayName: 'Ruth Adeyemi', email: 'ruth@example.org' };
const newcomer = { id: 'new', displayName: '', email: 'new@example.org' };

const detail = {
  title: 'Staff meeting',
  whenText: 'Tuesday 16 March 2027, 9:00 AM CDT',
  location: 'Parish office',
  meeting: { participants: [ruth, newcomer] },
  note: { body: 'A pastoral matter', version: 1 },
  agenda: [
    { title: 'Boiler', done: true, outcome: 'Take the second quote.\nStart in May.' },
    { title: 'Rota', done: false, outcome: '', carriedTo: { occurrenceId: 'next' } },
  ],
  actionItems: [
    { title: 'Book it', assignee: { id: 'new' }, dueDate: '2027-03-31', status: 'open' },
  ],
  earlierActionItems: [
    {
      title: 'Return the key',
      assignee: { id: 'gone', displayName: 'Tom Hale' },
      formerParticipant: true,
      dueDate: null,
      status: 'open',
    },
  ],
};

test('a recap says what was covered, decided and left, and who does what by when', () => {
  assert.equal(
    letterText(recapLetter(detail)),
    `RECAP
Staff meeting

Tuesday 16 March 2027, 9:00 AM CDT · Parish office

Participants: Ruth Adeyemi, new@example.org

COVERED
[x] Boiler
    Outcome: Take the second quote.
    Start in May.

NOT COVERED
[ ] Rota
    Carried over

ACTION ITEMS
[ ] Book it
    new@example.org · Due 31 March 2027

STILL OPEN FROM EARLIER MEETINGS
[ ] Return the key
    Tom Hale (former participant) · No due date
`,
  );
});

test('neither a recap nor an agenda holds the note', () => {
  assert.doesNotMatch(JSON.stringify([recapLetter(detail), agendaLetter(detail)]), /pastoral/);
});

test('a meeting with nothing in it says so', () => {
  const letter = agendaLetter({ ...detail, agenda: [], actionItems: [], earlierActionItems: [] });
  assert.match(letterText(letter), /This meeting has no agenda or action items\./);
});

test('M1: markup stays text in every part of a mail or printout', () => {
  const typed = '"><b>Q&A</b>';
  const html = letterHtml({
    subject: typed,
    masthead: { name: typed, iconUrl: typed },
    eyebrow: typed,
    title: typed,
    paragraphs: [typed],
    code: typed,
    sections: [{ heading: typed, lines: [{ text: typed, detail: typed }] }],
    link: { label: typed, url: typed },
    footnote: typed,
  });
  assert.doesNotMatch(html, /<b>/);
  assert.equal(html.split('&quot;&gt;&lt;b&gt;Q&amp;A&lt;/b&gt;').length - 1, 13);
});
