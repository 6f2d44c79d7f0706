import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse as parseEnvFile } from 'dotenv';
import express from 'express';
import { z } from 'zod';
import { isAddress, parseAddresses } from '../domain/addresses.js';

const DEFAULT_WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

const isLoopback = ({ hostname }) => /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);
const isOriginOnly = (url) => ['', '/'].includes(url.pathname) && !url.search && !url.hash;

const requiredString = z.string({ error: 'is missing' });

/** `parseValue` returns the parsed value, and throws or returns null if it is invalid. */
const defineSetting = (expected, parseValue) =>
  requiredString.transform((value, context) => {
    try {
      const result = parseValue(value);
      if (result !== null) return result;
    } catch {
      // The thrown message can quote `value`, which can contain a password.
    }
    context.addIssue(`must be ${expected}`);
    return z.NEVER;
  });

function parsePublicUrl(value) {
  const url = new URL(value);
  const isSecure = url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
  return isSecure && isOriginOnly(url) ? url.origin : null;
}

/** Nodemailer accepts a URL directly, but then a query parameter can disable TLS. */
function parseSmtpUrl(value) {
  const url = new URL(value);
  const isValid = ['smtp:', 'smtps:'].includes(url.protocol) && url.hostname && isOriginOnly(url);
  if (!isValid) return null;
  const secure = url.protocol === 'smtps:';
  const [user, pass] = [url.username, url.password].map(decodeURIComponent);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLoopback(url),
    // An SMTP server on loopback rarely has a certificate that is valid for `url.hostname`.
    ignoreTLS: isLoopback(url),
    auth: user ? { user, pass } : undefined,
  };
}

function parseAddressList(value) {
  const { people, rejected } = parseAddresses(value);
  return people.length > 0 && rejected.length === 0 ? people : null;
}

function parseSender(value) {
  const people = parseAddressList(value);
  if (people?.length !== 1) return null;
  return { name: people[0].name || 'Vestry', address: people[0].email };
}

function parseDomains(value) {
  const tokens = value.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const domains = tokens.map((token) => token.replace(/^@/, ''));
  return domains.every((domain) => isAddress(`staff@${domain}`)) ? domains : null;
}

const parseHost = (value) => (isIP(value) ? value : z.hostname().parse(value));
const parsePort = (value) =>
  /^\d+$/.test(value) && Number(value) < 2 ** 16 ? Number(value) : null;

function parseTrustProxy(value) {
  const text = value.toLowerCase();
  const trustProxy = /^(true|false|\d+)$/.test(text) ? JSON.parse(text) : text;
  // Express throws if the value is invalid.
  express().set('trust proxy', trustProxy);
  return trustProxy;
}

const Environment = z.object({
  PUBLIC_URL: defineSetting(
    'an https:// address with no path, such as https://vestry.example.org (http:// is only for localhost)',
    parsePublicUrl,
  ),
  SMTP_URL: defineSetting(
    'like smtps://user:password@mail.example.org:465 or smtp://mail.example.org:587 (in a password, write # as %23, / as %2F, ? as %3F and % as %25)',
    parseSmtpUrl,
  ),
  MAIL_FROM: defineSetting('one address, such as Vestry <vestry@example.org>', parseSender),
  ADMIN_EMAILS: defineSetting(
    'one or more email addresses, with commas between them',
    parseAddressList,
  ),
  STAFF_DOMAINS: defineSetting(
    'domains such as example.org, with commas between them',
    parseDomains,
  ).default([]),
  CHURCH_NAME: requiredString.optional(),
  HOST: defineSetting('an IP address or a host name, with no port', parseHost).default('127.0.0.1'),
  PORT: defineSetting('a number up to 65535', parsePort).default(3000),
  TRUST_PROXY: defineSetting(
    'loopback, false, a number of proxies, or their IP addresses or subnets',
    parseTrustProxy,
  ).default('loopback'),
  DATABASE_FILE: requiredString.default('data/vestry.db'),
  BACKUP_DIR: requiredString.optional(),
  WEB_ROOT: requiredString.default(DEFAULT_WEB_ROOT),
  EXPO_PUBLIC_SENTRY_DSN: defineSetting(
    'a Sentry DSN, such as https://key@sentry.example.org/1',
    (value) => new URL(z.url({ protocol: /^https?$/ }).parse(value)).origin,
  ).optional(),
});

/** `NAME=` in a .env file is treated as unset. */
const omitBlankValues = (environment) =>
  Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );

function parseEnvironment(schema, environment) {
  const { data, error } = schema.safeParse(omitBlankValues(environment));
  if (!error) return data;
  const messages = error.issues.map((issue) => `  ${issue.path[0]} ${issue.message}`);
  throw new Error(['check these settings, in the environment or .env:', ...messages].join('\n'));
}

function resolveStoragePaths({ DATABASE_FILE, BACKUP_DIR }) {
  const databaseFile = path.resolve(DATABASE_FILE);
  const backupDir = path.resolve(BACKUP_DIR ?? path.join(path.dirname(databaseFile), 'backups'));
  return { databaseFile, backupDir };
}

/** Returns the working directory's .env file, if any, overridden by `process.env`. */
export function loadEnvironment() {
  const fromFile = existsSync('.env') ? parseEnvFile(readFileSync('.env')) : {};
  return { ...fromFile, ...omitBlankValues(process.env) };
}

/** Validates only the storage paths, so that an unrelated setting cannot fail a backup. */
export const readStorageSettings = (environment) =>
  resolveStoragePaths(
    parseEnvironment(Environment.pick({ DATABASE_FILE: true, BACKUP_DIR: true }), environment),
  );

/** Returns all settings. Throws one error that names each missing or invalid variable. */
export function readSettings(environment) {
  const values = parseEnvironment(Environment, environment);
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
    webRoot: path.resolve(values.WEB_ROOT),
    ...resolveStoragePaths(values),
  };
}
