import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { findMatchRanges, foldText, splitQuery } from '../../domain/fold.js';

const findMatches = (text, query) =>
  findMatchRanges(text, query).map(([start, end]) => text.slice(start, end));

describe('foldText', () => {
  const cases = [
    ['lowers the case', 'BUDGET', 'budget'],
    ['removes precomposed accents', 'Café', 'cafe'],
    ['removes combining accents', 'Cafe\u0301', 'cafe'],
    ['removes every kind of apostrophe', "O'Brien O’Brien O´Brien", 'obrien obrien obrien'],
    ['removes hyphens and dashes', 'Follow-up follow\u2011up 9–5', 'followup followup 95'],
    ['replaces letters with no decomposition', 'Søren Łukasz Straße', 'soren lukasz strasse'],
    ['folds both forms of sigma alike', 'ΛΌΓΟΣ λόγος', 'λογοσ λογοσ'],
    ['straightens curly quotes', '“Roof”', '"roof"'],
    ['keeps other punctuation', '50% a_b c++', '50% a_b c++'],
  ];
  for (const [name, text, expected] of cases) {
    test(name, () => assert.equal(foldText(text), expected));
  }
});

describe('splitQuery', () => {
  test('splits at whitespace and hyphens', () => {
    assert.deepEqual(splitQuery('  Lent\tfollow-up '), ['lent', 'follow', 'up']);
  });

  test('removes duplicate words', () => {
    assert.deepEqual(splitQuery('café CAFE'), ['cafe']);
  });

  test('returns no words for apostrophes and hyphens alone', () => {
    assert.deepEqual(splitQuery("'' --"), []);
  });
});

describe('findMatchRanges', () => {
  test('returns ranges in text order', () => {
    assert.deepEqual(findMatches('Lent course budget', 'bud lent'), ['Lent', 'bud']);
  });

  test('includes removed characters inside a match', () => {
    assert.deepEqual(findMatches('Ask O’Brien', 'obri'), ['O’Bri']);
  });

  test('keeps a combining accent with its letter', () => {
    assert.deepEqual(findMatches('Cafe\u0301 rota', 'cafe'), ['Cafe\u0301']);
  });

  test('stays aligned after characters that change length when folded', () => {
    assert.deepEqual(findMatches('🎄 Straße party', 'party'), ['party']);
  });

  test('merges overlapping matches', () => {
    assert.deepEqual(findMatchRanges('Budget', 'budg dget'), [[0, 6]]);
  });

  test('finds a range exactly when the folded text contains a query word', () => {
    const unit = fc.constantFrom(..."aAéßsΣσİi '’-\u0301🎄ﬁ");
    const property = fc.property(fc.string({ unit }), fc.string({ unit }), (text, query) => {
      const expected = splitQuery(query).some((word) => foldText(text).includes(word));
      assert.equal(findMatchRanges(text, query).length > 0, expected);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
