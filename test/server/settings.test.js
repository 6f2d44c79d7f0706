import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'dotenv';
import { readSettings, readStorageSettings } from '../../server/settings.js';
import { PROJECT_ROOT } from '../support/process.js';

const REQUIRED = {
  PUBLIC_URL: 'https://vestry.example.org',
  SMTP_URL: 'smtp://mail.example.org',
  MAIL_FROM: 'vestry@example.org',
  ADMIN_EMAILS: 'vicar@example.org',
};
const readWith = (overrides) => readSettings({ ...REQUIRED, ...overrides });

test('the four required settings are enough, and the rest have safe defaults', () => {
  const { host, port, trustProxy, staffDomains, churchName, databaseFile, backupDir } = readWith();
  assert.deepEqual(
    { host, port, trustProxy, staffDomains, churchName, databaseFile, backupDir },
    {
      host: '127.0.0.1',
      port: 3000,
      trustProxy: 'loopback',
      staffDomains: [],
      churchName: undefined,
      databaseFile: path.resolve('data/vestry.db'),
      backupDir: path.resolve('data/backups'),
    },
  );
});

test('the web app is served from dist/ unless WEB_ROOT names another directory', () => {
  assert.equal(readWith().webRoot, path.join(PROJECT_ROOT, 'dist'));
  assert.equal(readWith({ WEB_ROOT: 'releases/2' }).webRoot, path.resolve('releases/2'));
});

test('one message names every missing setting, and a blank one counts as missing', () => {
  assert.throws(
    () => readSettings({ MAIL_FROM: '  ' }),
    ({ message }) => Object.keys(REQUIRED).every((name) => message.includes(`${name} is missing`)),
  );
});

const INVALID_VALUES = {
  PUBLIC_URL: [
    'vestry.example.org',
    'http://vestry.example.org',
    'http://localhost.example.org',
    'http://127.0.0.1.example.org',
    'https://example.org/vestry',
  ],
  SMTP_URL: [
    'mail.example.org:587',
    'https://mail.example.org',
    'smtp://',
    'smtp://mail.example.org?ignoreTLS=true',
    'smtp://user:100%@mail.example.org',
  ],
  MAIL_FROM: ['Vestry', 'a@example.org, b@example.org'],
  ADMIN_EMAILS: [',', 'vicar', 'vicar@example.org, office.example.org'],
  STAFF_DOMAINS: ['https://example.org', 'office@example.org', '*.example.org', 'org'],
  HOST: ['127.0.0.1:3000', 'http://localhost'],
  PORT: ['eighty', '-1', '65536', '30.5'],
  TRUST_PROXY: ['nginx', '10.0.0.0/40'],
  EXPO_PUBLIC_SENTRY_DSN: ['off'],
};
for (const [name, values] of Object.entries(INVALID_VALUES)) {
  test(`an invalid ${name} is rejected by name`, () => {
    for (const value of values) {
      assert.throws(
        () => readWith({ [name]: value }),
        new RegExp(`:\n  ${name} must be .*$`),
        value,
      );
    }
  });
}

test('the message for an invalid SMTP_URL does not quote its password', () => {
  assert.throws(
    () => readWith({ SMTP_URL: 'smtps://vestry:hunter2/x@mail.example.org' }),
    ({ message }) => message.includes('SMTP_URL') && !message.includes('hunter2'),
  );
});

test('plain http is for loopback only', () => {
  for (const url of ['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000']) {
    assert.equal(readWith({ PUBLIC_URL: `${url}/` }).publicUrl, url);
  }
});

test('mail needs TLS unless its server is on loopback', () => {
  const requiresTls = (url) => readWith({ SMTP_URL: url }).smtp.requireTLS;
  assert.equal(requiresTls('smtp://mail.example.org:25'), true);
  assert.equal(requiresTls('smtp://localhost.example.org'), true);
  assert.equal(requiresTls('smtp://localhost:25'), false);
  assert.equal(requiresTls('smtp://[::1]:25'), false);
});

test('an SMTP user can be an address, and a password can contain percent-encoded characters', () => {
  const { smtp } = readWith({ SMTP_URL: 'smtps://vestry@example.org:p@ss%23%2F@mail.example.org' });
  assert.deepEqual(smtp.auth, { user: 'vestry@example.org', pass: 'p@ss#/' });
  assert.deepEqual([smtp.host, smtp.port, smtp.secure], ['mail.example.org', 465, true]);
});

test('list settings accept mixed case, names and either delimiter', () => {
  const { adminEmails, staffDomains } = readWith({
    ADMIN_EMAILS: ' Vicar@Example.ORG; Parish Office <office@example.org>,',
    STAFF_DOMAINS: '@Example.org; youth.example.org,',
  });
  assert.deepEqual(adminEmails, ['vicar@example.org', 'office@example.org']);
  assert.deepEqual(staffDomains, ['example.org', 'youth.example.org']);
});

test('TRUST_PROXY takes each form that Express does', () => {
  const forms = ['False', '2', 'loopback, 10.0.0.0/8'];
  const values = forms.map((form) => readWith({ TRUST_PROXY: form }).trustProxy);
  assert.deepEqual(values, [false, 2, 'loopback, 10.0.0.0/8']);
});

test('backups go beside the database, and need no other setting', () => {
  assert.deepEqual(readStorageSettings({ DATABASE_FILE: '/var/lib/vestry/vestry.db' }), {
    databaseFile: '/var/lib/vestry/vestry.db',
    backupDir: '/var/lib/vestry/backups',
  });
});

test('.env.example is valid, also as Notepad saves it', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const settings = readSettings(parse(example));
  assert.deepEqual(settings.mailFrom, { name: 'Vestry', address: 'vestry@example.org' });

  const fromNotepad = `\uFEFF${example.replace(/^(#.*)?\n/gm, '').replaceAll('\n', ' \r\n')}`;
  assert.deepEqual(readSettings(parse(fromNotepad)), settings);
});
