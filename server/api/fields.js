/** The kinds of field that routes take. Each refuses with a message that names the field. */
import { z } from 'zod';
import { parseAddresses } from '../../domain/addresses.js';
import { LIMITS } from '../../domain/limits.js';
import { getTextError, normalizeText } from '../../domain/text.js';
import { badInput, unreadable } from './errors.js';

/** Room for a pasted name around the longest address. */
const PASTED_ADDRESS_LENGTH = 500;
const REPORTED_PROBLEMS = 10;

const expecting = (label, kind) => ({
  error: ({ input }) => (input === undefined ? `${label} is needed` : `${label} must be ${kind}`),
});

function withinYears(label) {
  const { firstYear, lastYear } = LIMITS;
  const isWithin = (iso) => parseInt(iso, 10) >= firstYear && parseInt(iso, 10) <= lastYear;
  return z.refine(isWithin, `${label} must be in the years ${firstYear} to ${lastYear}`);
}

export const string = (label) => z.string(expecting(label, 'text'));

/** Typed text, by one of the rules in domain/text.js. */
export const text = (rule) =>
  string(rule.label).transform((typed, context) => {
    const problem = getTextError(rule, typed);
    if (problem) context.addIssue(problem);
    // SQLite cannot hold half an emoji, and what is compared must be what is stored.
    return normalizeText(rule, typed).toWellFormed();
  });

/** The id of something that exists. Whether it does is for the handler to find. */
export const reference = (label) => string(label).min(1, `${label} is needed`);

/** The id that a client may give to what it creates, which makes Retry safe. */
export const clientId = z.guid(expecting('The id', 'a uuid')).optional();

export const email = string('The email address').transform((typed, context) => {
  const { people, rejected } = parseAddresses(typed.length > PASTED_ADDRESS_LENGTH ? '' : typed);
  const [person] = people;
  // Without its brackets, "mary ann@example.org" is a slip and not a name with an address.
  const isOne = people.length === 1 && !rejected.length && (!person.name || typed.includes('<'));
  if (isOne) return person.email;
  context.addIssue('Enter one email address, such as name@example.org, of at most 254 characters');
  return z.NEVER;
});

/** An ISO 8601 instant with an offset, as milliseconds. */
export const instant = (label) =>
  z.iso
    .datetime({ offset: true, ...expecting(label, 'a time such as 2027-03-09T09:00:00-06:00') })
    .check(withinYears(label))
    .transform((iso) => Date.parse(iso));

export const date = (label) =>
  z.iso.date(expecting(label, 'a real date such as 2027-03-09')).check(withinYears(label));

export function wholeNumber(label, min, max, unit) {
  const problem = expecting(label, `a whole number from ${min} to ${max} ${unit}`);
  return z.int(problem).min(min, problem).max(max, problem);
}

export const boolean = (label) => z.boolean(expecting(label, 'true or false'));

export const oneOf = (label, values) =>
  z.enum(values, expecting(label, `one of ${values.join(', ')}`));

/** `?name=true` in a query string. */
export const flag = (label) =>
  oneOf(label, ['true', 'false'])
    .optional()
    .transform((value) => value === 'true');

/** The length is checked first, so that a huge list is refused without reading its entries. */
export const list = (label, entry, { max, tooLong, empty }) =>
  z
    .array(z.unknown(), expecting(label, 'a list'))
    .min(empty ? 1 : 0, empty)
    .max(max, tooLong)
    .pipe(z.array(entry));

/** The input as the schema reads it. Throws a 400 with the first problem of each field. */
export function parseInput(schema, input = {}) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  if (error.issues[0].path.length === 0) throw unreadable('The request body must be a JSON object');

  const fields = {};
  for (const { path, message } of error.issues.slice(0, REPORTED_PROBLEMS)) {
    fields[path.join('.')] ??= message;
  }
  throw badInput(fields);
}
