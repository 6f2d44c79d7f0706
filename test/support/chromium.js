import { existsSync } from 'node:fs';
import path from 'node:path';

const findExecutable = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);

/** The headless shell is Chromium without its own user interface, and takes half the CPU time. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable('chromium-headless-shell') ??
    findExecutable('chromium');
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}
