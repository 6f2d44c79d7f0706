import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { PEOPLE } from '../../dev/sample/people.js';
import { STAFF_DOMAIN } from '../support/process.js';
import { WEB_ROOT } from './support/build.js';

/** Export names and string literals both survive minification. */
const FORBIDDEN_STRINGS = [
  STAFF_DOMAIN,
  PEOPLE.ruth.displayName,
  'terminalMailer',
  'signInByCode',
  'seedDatabase',
  'createInMemoryServer',
  'isAddressAllowed',
];

test('the web build contains nothing from dev/, test/ or server/', () => {
  const buildText = readdirSync(WEB_ROOT, { recursive: true })
    .filter((name) => /\.(js|html|json|map)$/.test(name))
    .map((name) => readFileSync(path.join(WEB_ROOT, name), 'utf8'))
    .join('\n');

  expect(buildText.includes('createWriteQueue'), 'export names can be searched for').toBe(true);
  expect(FORBIDDEN_STRINGS.filter((text) => buildText.includes(text))).toEqual([]);
});
