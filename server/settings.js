import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse as parseEnvFile } from 'dotenv';
import express from 'express';
import { z } from 'zod';
import { isAddress, parseAddresses } from '../domain/addresses.js';

const WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

const isLoopback = ({ hostname }) => /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);
const endsAtHost = (url) => ['', '/'].includes(url.pathname) && !url.search && !url.hash;

const text = z.string({ error: 'is missing' });

/** A setting that `read` turns into its value. A wrong one makes `read` throw or give null. */
const setting = (expected, read) =>
  text.transform((value, context) => {
    try {
      const result = read(value);
      if (result !== null) return result;
    } catch {
      // The library's own message may quote the value, and with it a password.
    }
    context.addIssue(`must be ${expected}`);
    return z.NEVER;
  });

function readPublicUrl(value) {
  const url = new URL(value);
  const safe = url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
  return safe && endsAtHost(url) ? url.origin : null;
}

/** Nodemailer would take the URL itself, but would let its query string turn TLS off. */
function readSmtpUrl(value) {
  const url = new URL(value);
  if (!['smtp:', 'smtps:'].includes(url.protocol) || !url.hostname || !endsAtHost(url)) return null;
  const secure = url.protocol === 'smtps:';
  const [user, pass] = [url.username, url.password].map(decodeURIComponent);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLoopback(url),
    // A mail server on this machine seldom has a certificate for the name "localhost".
    ignoreTLS: isLoopback(url),
    auth: user ? { user, pass } : undefined,
  };
}

function readPeople(value) {
  const { people, rejected } = parseAddresses(value);
  return people.length > 0 && rejected.length === 0 ? people : null;
}

function readSender(value) {
  const people = readPeople(value);
  if (people?.length !== 1) return null;
  return { name: people[0].name || 'Vestry', address: people[0].email };
}

function readDomains(value) {
  const words = value.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const domains = words.map((word) => word.replace(/^@/, ''));
  return domains.every((domain) => isAddress(`staff@${domain}`)) ? domains : null;
}

const readHost = (value) => (isIP(value) ? value : z.hostname().parse(value));
const readPort = (value) => (/^\d+$/.test(value) && Number(value) < 2 ** 16 ? Number(value) : null);

function readTrustProxy(value) {
  const lower = value.toLowerCase();
  const trust = /^(true|false|\d+)$/.test(lower) ? JSON.parse(lower) : lower;
  express().set('trust proxy', trust);
  return trust;
}

const Environment = z.object({
  PUBLIC_URL: setting(
    'an https:// address with no path, such as https://vestry.example.org (http:// is only for localhost)',
    readPublicUrl,
  ),
  SMTP_URL: setting(
    'like smtps://user:password@mail.example.org:465 or smtp://mail.example.org:587 (in a password, write # as %23, / as %2F, ? as %3F and % as %25)',
    readSmtpUrl,
  ),
  MAIL_FROM: setting('one address, such as Vestry <vestry@example.org>', readSender),
  ADMIN_EMAILS: setting('one or more email addresses, with commas between them', readPeople),
  STAFF_DOMAINS: setting('domains such as example.org, split by commas', readDomains).default([]),
  CHURCH_NAME: text.optional(),
  HOST: setting('an IP address or a host name, with no port', readHost).default('127.0.0.1'),
  PORT: setting('a number up to 65535', readPort).default(3000),
  TRUST_PROXY: setting(
    'loopback, false, a number of proxies, or their IP addresses or subnets',
    readTrustProxy,
  ).default('loopback'),
  DATABASE_FILE: text.default('data/vestry.db'),
  BACKUP_DIR: text.optional(),
  EXPO_PUBLIC_SENTRY_DSN: setting(
    'a Sentry DSN, such as https://key@sentry.example.org/1',
    (value) => new URL(z.url({ protocol: /^https?$/ }).parse(value)).origin,
  ).optional(),
});

/** A blank value counts as not set, since that is how a line is left unfilled. */
const filledIn = (environment) =>
  Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );

function check(schema, environment) {
  const { data, error } = schema.safeParse(filledIn(environment));
  if (!error) return data;
  const problems = error.issues.map((issue) => `  ${issue.path[0]} ${issue.message}`);
  throw new Error(['check these settings, in the environment or .env:', ...problems].join('\n'));
}

function storageOf({ DATABASE_FILE, BACKUP_DIR }) {
  const databaseFile = path.resolve(DATABASE_FILE);
  const backupDir = path.resolve(BACKUP_DIR ?? path.join(path.dirname(databaseFile), 'backups'));
  return { databaseFile, backupDir };
}

/** The process's environment, over the `.env` file of the current folder if it has one. */
export function loadEnvironment() {
  const fromFile = existsSync('.env') ? parseEnvFile(readFileSync('.env')) : {};
  return { ...fromFile, ...filledIn(process.env) };
}

/** Only where the data lives, so that a backup never fails for a setting that it does not use. */
export const readStorageSettings = (environment) =>
  storageOf(check(Environment.pick({ DATABASE_FILE: true, BACKUP_DIR: true }), environment));

/** Every setting, checked. Throws one error that names each missing or wrong one. */
export function readSettings(environment) {
  const values = check(Environment, environment);
  return {
    publicUrl: values.PUBLIC_URL,
    smtp: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    adminEmails: values.ADMIN_EMAILS.map(({ email }) => email),
    staffDomains: values.STAFF_DOMAINS,
    churchName: values.CHURCH_NAME,
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
    crashReportOrigin: values.EXPO_PUBLIC_SENTRY_DSN,
    webRoot: WEB_ROOT,
    ...storageOf(values),
  };
}
