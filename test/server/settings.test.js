import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from 'dotenv';
import { readSettings, readStorageSettings } from '../../server/settings.js';

const REQUIRED = {
  PUBLIC_URL: 'https://vestry.example.org',
  SMTP_URL: 'smtp://mail.example.org',
  MAIL_FROM: 'vestry@example.org',
  ADMIN_EMAILS: 'vicar@example.org',
};
const read = (changes) => readSettings({ ...REQUIRED, ...changes });

test('the four required settings are enough, and the rest have safe defaults', () => {
  const { host, port, trustProxy, staffDomains, churchName, databaseFile, backupDir } = read();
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

test('one message names every missing setting, and a blank one counts as missing', () => {
  assert.throws(
    () => readSettings({ MAIL_FROM: '  ' }),
    ({ message }) => Object.keys(REQUIRED).every((name) => message.includes(`${name} is missing`)),
  );
});

const WRONG = {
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
for (const [name, values] of Object.entries(WRONG)) {
  test(`a wrong ${name} is refused by name`, () => {
    for (const value of values) {
      assert.throws(() => read({ [name]: value }), new RegExp(`:\n  ${name} must be .*$`), value);
    }
  });
}

test('the message about a wrong SMTP_URL does not quote its password', () => {
  assert.throws(
    () => read({ SMTP_URL: 'smtps://vestry:hunter2/x@mail.example.org' }),
    ({ message }) => message.includes('SMTP_URL') && !message.includes('hunter2'),
  );
});

test('plain http is for loopback only', () => {
  for (const url of ['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000']) {
    assert.equal(read({ PUBLIC_URL: `${url}/` }).publicUrl, url);
  }
});

test('mail needs TLS unless its server is on loopback', () => {
  const needsTls = (url) => read({ SMTP_URL: url }).smtp.requireTLS;
  assert.equal(needsTls('smtp://mail.example.org:25'), true);
  assert.equal(needsTls('smtp://localhost.example.org'), true);
  assert.equal(needsTls('smtp://localhost:25'), false);
  assert.equal(needsTls('smtp://[::1]:25'), false);
});

test('an SMTP user can be an address, and a password can hold escaped signs', () => {
  const { smtp } = read({ SMTP_URL: 'smtps://vestry@example.org:p@ss%23%2F@mail.example.org' });
  assert.deepEqual(smtp.auth, { user: 'vestry@example.org', pass: 'p@ss#/' });
  assert.deepEqual([smtp.host, smtp.port, smtp.secure], ['mail.example.org', 465, true]);
});

test('lists are read as people type them', () => {
  const { adminEmails, staffDomains } = read({
    ADMIN_EMAILS: ' Vicar@Example.ORG; Parish Office <office@example.org>,',
    STAFF_DOMAINS: '@Example.org; youth.example.org,',
  });
  assert.deepEqual(adminEmails, ['vicar@example.org', 'office@example.org']);
  assert.deepEqual(staffDomains, ['example.org', 'youth.example.org']);
});

test('TRUST_PROXY takes each form that Express does', () => {
  const forms = ['False', '2', 'loopback, 10.0.0.0/8'];
  const values = forms.map((form) => read({ TRUST_PROXY: form }).trustProxy);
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
