/**
 * Zod schemas for request fields, named by type like zod's own (`field.date(label)`). Every
 * validation message names the field by its `label`.
 */
import { z } from 'zod';
import { parseAddresses } from '../../domain/addresses.js';
import { LIMITS } from '../../domain/limits.js';
import { getTextError, normalizeText } from '../../domain/text.js';
import { BadRequestError, ValidationError } from './errors.js';

/** Allows a display name in addition to the longest valid address. */
const MAX_EMAIL_INPUT_LENGTH = 500;
const MAX_REPORTED_ISSUES = 10;

const createErrorOptions = (label, expected) => ({
  error: ({ input }) =>
    input === undefined ? `${label} is needed` : `${label} must be ${expected}`,
});

function createYearRangeCheck(label) {
  const { firstYear, lastYear } = LIMITS;
  const isInRange = (iso) => parseInt(iso, 10) >= firstYear && parseInt(iso, 10) <= lastYear;
  return z.refine(isInRange, `${label} must be in the years ${firstYear} to ${lastYear}`);
}

export const string = (label) => z.string(createErrorOptions(label, 'text'));

/** User-entered text, validated and normalized by `rule`, one of TEXT_RULES in domain/text.js. */
export const text = (rule) =>
  string(rule.label).transform((input, refinement) => {
    const message = getTextError(rule, input);
    if (message) refinement.addIssue(message);
    // SQLite cannot store a lone surrogate, so it is replaced before any comparison with stored text.
    return normalizeText(rule, input).toWellFormed();
  });

/** The id of an existing record. The handler checks that the record exists. */
export const id = (label) => string(label).min(1, `${label} is needed`);

/** An optional client-generated uuid, which makes a create request idempotent. */
export const clientId = z.guid(createErrorOptions('The id', 'a uuid')).optional();

export const email = string('The email address').transform((input, refinement) => {
  const { people, rejected } = parseAddresses(input.length > MAX_EMAIL_INPUT_LENGTH ? '' : input);
  const [person] = people;
  // Without angle brackets, "mary ann@example.org" is a typo, not a display name and an address.
  const isValid = people.length === 1 && !rejected.length && (!person.name || input.includes('<'));
  if (isValid) return person.email;
  refinement.addIssue(
    'Enter one email address, such as name@example.org, of at most 254 characters',
  );
  return z.NEVER;
});

const IsoInstant = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

/** An ISO 8601 instant with an offset and optional seconds, parsed to epoch milliseconds. */
export const instant = (label) =>
  z
    .custom(
      (input) => IsoInstant.safeParse(input).success,
      createErrorOptions(label, 'a time such as 2027-03-09T09:00:00-06:00'),
    )
    .check(createYearRangeCheck(label))
    .transform((iso) => Date.parse(iso));

export const date = (label) =>
  z.iso
    .date(createErrorOptions(label, 'a real date such as 2027-03-09'))
    .check(createYearRangeCheck(label));

export function integer(label, min, max, unit) {
  const errorOptions = createErrorOptions(label, `a whole number from ${min} to ${max} ${unit}`);
  return z.int(errorOptions).min(min, errorOptions).max(max, errorOptions);
}

export const boolean = (label) => z.boolean(createErrorOptions(label, 'true or false'));

export const oneOf = (label, values) =>
  z.enum(values, createErrorOptions(label, `one of ${values.join(', ')}`));

/** A boolean query parameter such as `?notify=true`. Defaults to false. */
export const flag = (label) =>
  oneOf(label, ['true', 'false'])
    .optional()
    .transform((value) => value === 'true');

/**
 * An array of at most `max` elements, non-empty if `emptyMessage` is given. The length is checked
 * first, so that an oversized array is rejected without validating its elements.
 */
export const array = (label, element, { max, maxMessage, emptyMessage }) =>
  z
    .array(z.unknown(), createErrorOptions(label, 'a list'))
    .min(emptyMessage ? 1 : 0, emptyMessage)
    .max(max, maxMessage)
    .pipe(z.array(element));

/** Returns `input` parsed by `schema`. Throws a 400 with the first issue of each invalid field. */
export function parseInput(schema, input = {}) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  if (error.issues[0].path.length === 0) {
    throw new BadRequestError('The request body must be a JSON object');
  }

  const fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[path.join('.')] ??= message;
  }
  throw new ValidationError(fields);
}
