import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderDocumentHtml, renderDocumentText } from '../../domain/document.js';
import { buildAgendaDocument, buildRecapDocument } from '../../domain/recap.js';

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
    {
      title: 'Book it',
      assignee: { id: 'new', email: 'new@example.org' },
      dueDate: '2027-03-31',
      status: 'open',
    },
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
    renderDocumentText(buildRecapDocument(detail)),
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

test('neither a recap nor an agenda contains the note', () => {
  assert.doesNotMatch(
    JSON.stringify([buildRecapDocument(detail), buildAgendaDocument(detail)]),
    /pastoral/,
  );
});

test('an empty meeting renders an empty-state paragraph', () => {
  const document = buildAgendaDocument({
    ...detail,
    agenda: [],
    actionItems: [],
    earlierActionItems: [],
  });
  assert.match(renderDocumentText(document), /This meeting has no agenda or action items\./);
});

test('M1: markup is escaped in every field of a mail or printout', () => {
  const input = '"><b>Q&A</b>';
  const html = renderDocumentHtml({
    subject: input,
    header: { brand: input, organisation: input },
    eyebrow: input,
    title: input,
    paragraphs: [input],
    code: input,
    sections: [{ heading: input, lines: [{ text: input, detail: input }] }],
    link: { label: input, url: input },
    footnote: input,
  });
  assert.doesNotMatch(html, /<b>/);
  assert.equal(html.split('&quot;&gt;&lt;b&gt;Q&amp;A&lt;/b&gt;').length - 1, 13);
});
