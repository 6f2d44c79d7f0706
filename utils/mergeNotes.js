import { diff3Merge, diffComm } from 'node-diff3';

const splitLines = (text) => (text === '' ? [] : text.split('\n'));
const countLine = (lines, line) => lines.filter((other) => other === line).length;
const toEntries = (lines) => lines.map((line) => ({ line }));

/** Returns both sides' lines, common ones once. `isReplaced` marks a base line that one side lacks. */
function combineConflict({ a: localLines, o: baseLines, b: remoteLines }) {
  return diffComm(localLines, remoteLines).flatMap(
    ({ common, buffer1: local, buffer2: remote }) => {
      if (common) return toEntries(common);
      const lines = baseLines.includes(remote[0]) ? [...local, ...remote] : [...remote, ...local];
      return lines.map((line) => ({ line, isReplaced: baseLines.includes(line) }));
    },
  );
}

/** Three-way merges two edits of `baseText` by line. `hasConflict` is true if the edits overlap. */
export function mergeNotes(localText, baseText, remoteText) {
  const [local, base, remote] = [localText, baseText, remoteText].map(splitLines);
  const regions = diff3Merge(local, base, remote);
  const entries = regions.flatMap(({ ok, conflict }) =>
    ok ? toEntries(ok) : combineConflict(conflict),
  );

  // A diff also reports a moved or repeated line as replaced, so only surplus copies are removed.
  const lines = entries.map(({ line }) => line);
  function isSurplus(line) {
    const [localCount, remoteCount] = [countLine(local, line), countLine(remote, line)];
    const deletedCount = Math.max(0, countLine(base, line) - Math.min(localCount, remoteCount));
    return countLine(lines, line) > Math.max(localCount, remoteCount) - deletedCount;
  }
  entries.forEach(({ line, isReplaced }, index) => {
    if (isReplaced && isSurplus(line)) lines[index] = null;
  });

  return {
    body: lines.filter((line) => line !== null).join('\n'),
    hasConflict: regions.some(({ conflict }) => conflict),
  };
}
