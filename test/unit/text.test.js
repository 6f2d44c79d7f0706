import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { formatCount, getTextError, normalizeText, TEXT_RULES } from '../../domain/text.js';

const { meetingTitle, location, outcome, note } = TEXT_RULES;

describe('normalizeText', () => {
  const cases = [
    ['joins the lines of a pasted title', meetingTitle, 'Staff \r\n meeting\n', 'Staff meeting'],
    ['joins spreadsheet cells', meetingTitle, 'Staff\tmeeting', 'Staff meeting'],
    ['trims non-breaking spaces and a BOM', meetingTitle, '\ufeff\u00a0Staff\u00a0', 'Staff'],
    ['keeps markup as text', meetingTitle, '<b>Q&A</b>', '<b>Q&A</b>'],
    ['keeps a joined emoji whole', meetingTitle, '👨‍👩‍👧', '👨‍👩‍👧'],
    ['keeps the lines of an outcome', outcome, ' Agreed\r\n\r\nAsk Sam\n', 'Agreed\n\nAsk Sam'],
    ['changes nothing in a note', note, '  Call\tAnn\r\n', '  Call\tAnn\r\n'],
  ];
  for (const [description, rule, text, expected] of cases) {
    test(description, () => assert.equal(normalizeText(rule, text), expected));
  }

  test('is idempotent, so the form and the server agree', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'a \t\r\n\0\u00a0\u2028') });
    const ruleArbitrary = fc.constantFrom(...Object.values(TEXT_RULES));
    const property = fc.property(ruleArbitrary, textArbitrary, (rule, text) => {
      const normalized = normalizeText(rule, text);
      assert.equal(normalizeText(rule, normalized), normalized);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getTextError', () => {
  const cases = [
    ['rejects a title of only whitespace', meetingTitle, ' \n\t', 'Title is needed'],
    ['accepts an empty optional field', location, '', null],
    ['counts a title after trimming', meetingTitle, ` ${'a'.repeat(120)} `, null],
    ['counts an emoji as one character', meetingTitle, '🙏'.repeat(120), null],
    [
      'counts the outer spaces of a note, and names the excess',
      note,
      ` ${'a'.repeat(20_000)} `,
      'Note can have at most 20,000 characters, and has 2 too many',
    ],
  ];
  for (const [description, rule, text, expected] of cases) {
    test(description, () => assert.equal(getTextError(rule, text), expected));
  }
});

test('formatCount uses the singular only for 1', () => {
  const labels = [0, 1, 2].map((count) => formatCount(count, 'item'));
  assert.deepEqual(labels, ['0 items', '1 item', '2 items']);
});
