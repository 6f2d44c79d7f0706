import { diff3Merge, diffComm } from 'node-diff3';

const linesOf = (text) => (text === '' ? [] : text.split('\n'));

/** Keeps whatever either side wrote: common lines once, and no old line that one side replaced. */
function keepBoth({ a: mine, o: original, b: theirs }) {
  const isNew = (line) => !original.includes(line);
  return diffComm(mine, theirs).flatMap(({ common, buffer1: onlyMine, buffer2: onlyTheirs }) => {
    if (common) return common;
    const inOrder = isNew(onlyTheirs[0]) ? [onlyTheirs, onlyMine] : [onlyMine, onlyTheirs];
    return inOrder.flat().filter(isNew);
  });
}

/** Merges two edits of `original` line by line. `clashed` says that both changed the same place. */
export function mergeNotes(mine, original, theirs) {
  const regions = diff3Merge(linesOf(mine), linesOf(original), linesOf(theirs));
  return {
    body: regions.flatMap(({ ok, conflict }) => ok ?? keepBoth(conflict)).join('\n'),
    clashed: regions.some(({ conflict }) => conflict),
  };
}
