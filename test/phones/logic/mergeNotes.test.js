import fc from 'fast-check';
import { mergeNotes } from '../../../utils/mergeNotes';

/** In these tables, "|" is a line break. */
const toText = (row) => row.replaceAll('|', '\n');
const mergeRows = (...rows) => mergeNotes(...rows.map(toText));

test.each([
  ['only the local side changed', 'A|B', 'A', 'A', 'A|B'],
  ['only the remote side changed', 'A', 'A', 'A|B', 'A|B'],
  ['both sides made the same change', 'A|B', 'A', 'A|B', 'A|B'],
  ['the sides changed different lines', 'A1|B|C', 'A|B|C', 'A|B|C1', 'A1|B|C1'],
  ['one side deleted a line that the other left alone', 'B|C', 'A|B|C', 'A|B|C1', 'B|C1'],
  ['one side cleared the note', '', 'A|B', 'A|B', ''],
  ['a side has blank lines and outer spaces', '| A ||B|', 'B', 'B', '| A ||B|'],
])('merges without a conflict when %s', (description, local, base, remote, expected) => {
  expect(mergeRows(local, base, remote)).toEqual({ body: toText(expected), hasConflict: false });
});

test.each([
  ['both sides started an empty note', 'L', '', 'R', 'R|L'],
  ['both sides appended', 'A|L', 'A', 'A|R', 'A|R|L'],
  ['both sides changed the same line', 'A|L|C', 'A|B|C', 'A|R|C', 'A|R|L|C'],
  ['one side changed a line that the other deleted', 'A|B1', 'A|B', 'A', 'A|B1'],
  ['one side changed a line and the other appended', 'A1', 'A', 'A|R', 'A1|R'],
  ['one side reordered lines and the other deleted one', 'C|B|A', 'A|B|C', 'A|B', 'A|B'],
  ['one side typed a second copy of a line', 'B|Yes|Yes', 'Yes|B|C', 'Yes|C', 'Yes|Yes'],
])('keeps both texts when %s', (description, local, base, remote, expected) => {
  expect(mergeRows(local, base, remote)).toEqual({ body: toText(expected), hasConflict: true });
});

test('a line that neither side deleted is never lost, even if it is moved or repeated', () => {
  const linesArbitrary = fc.array(fc.constantFrom(...'ABCDEFGH'), { maxLength: 6 });
  const property = fc.property(linesArbitrary, linesArbitrary, linesArbitrary, (...versions) => {
    const merged = mergeNotes(...versions.map((lines) => lines.join('\n'))).body.split('\n');
    for (const line of versions.flat()) {
      const countLine = (lines) => lines.filter((other) => other === line).length;
      const [localCount, baseCount, remoteCount] = versions.map(countLine);
      if (Math.min(localCount, remoteCount) >= baseCount) expect(merged).toContain(line);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
