import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates an empty directory that is deleted when the test `t` ends. */
export function createTemporaryDirectory(t) {
  const directory = mkdtempSync(path.join(tmpdir(), 'vestry-'));
  t.after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
