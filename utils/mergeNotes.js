import { diff3Merge, diffComm } from 'node-diff3';

const splitLines = (text) => (text === '' ? [] : text.split('\n'));

/** Keeps every line that either side wrote: common lines once, and no replaced base line. */
function resolveConflict({ a: localLines, o: baseLines, b: remoteLines }) {
  const isNewLine = (line) => !baseLines.includes(line);
  return diffComm(localLines, remoteLines).flatMap(
    ({ common, buffer1: local, buffer2: remote }) => {
      if (common) return common;
      const lines = isNewLine(remote[0]) ? [...remote, ...local] : [...local, ...remote];
      return lines.filter(isNewLine);
    },
  );
}

/** Three-way merges two edits of `base` by line. `hasConflict` is true if the edits overlap. */
export function mergeNotes(local, base, remote) {
  const regions = diff3Merge(splitLines(local), splitLines(base), splitLines(remote));
  return {
    body: regions.flatMap(({ ok, conflict }) => ok ?? resolveConflict(conflict)).join('\n'),
    hasConflict: regions.some(({ conflict }) => conflict),
  };
}
