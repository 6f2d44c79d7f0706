import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { splitPastedList } from '../../utils/pastedList.js';

describe('splitPastedList removes the markers of', () => {
  const cases = [
    ['plain lines with blank ones', '\n  Prayer \r\n\r\nBudget\r\n'],
    ["Word's bullets and sub-bullets", '\uf0b7\tPrayer\r\no\tBudget'],
    ["Word's bullets pasted through a mail", '·\u00a0\u00a0 Prayer\no\u00a0\u00a0 Budget'],
    ["Word's manual line breaks", 'Prayer\vBudget'],
    ['Google Docs bullets', '● Prayer\n   ○ Budget'],
    ['Apple Notes dashes', '\t⁃\tPrayer\u2028\t⁃\tBudget'],
    ['a WhatsApp list', '•\u2060  \u2060Prayer\n•\u2060  \u2060Budget'],
    ['a numbered WhatsApp list', ' 1.\u2060 \u2060Prayer\n 2.\u2060 \u2060Budget'],
    ['Markdown bullets', '- Prayer\n* Budget'],
    ['dashes without a space', '-Prayer\n-Budget'],
    ['a Markdown task list', '- [x] Prayer\n- [ ] Budget'],
    ['numbers', '9. Prayer\n10) Budget'],
    ['numbers without a space', '1.Prayer\n2.Budget'],
    ['outline numbers', '1\tPrayer\n1.1\tBudget'],
    ['lower-case letters and numerals', '(a) Prayer\niv. Budget'],
    ['capital letters', 'A. Prayer\nB. Budget'],
    ['a list that ends with an empty bullet', '• Prayer\n• Budget\n•'],
  ];
  for (const [description, text] of cases) {
    test(description, () => assert.deepEqual(splitPastedList(text), ['Prayer', 'Budget']));
  }
});

describe('splitPastedList keeps the whole title', () => {
  const titles = [
    '2027 budget',
    '10.30 service',
    '9:00 Coffee',
    '1 Corinthians 13',
    "J. Smith's report",
    'p. 14 of the report',
    'c. 1900 window',
    '-5% on heating',
    '[Draft] Safeguarding policy',
    '👨‍👩‍👧 Family service',
  ];
  for (const title of titles) {
    test(title, () => assert.deepEqual(splitPastedList(title), [title]));
  }
});

test('splitPastedList keeps a number that follows the list number', () => {
  assert.deepEqual(splitPastedList('1. 2027 budget'), ['2027 budget']);
});

test('splitPastedList leaves verbatimLines unchanged', () => {
  assert.deepEqual(splitPastedList('1. Kings\n- Budget', ['1. Kings']), ['1. Kings', 'Budget']);
});
