import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isAddress, parseAddresses } from '../../domain/addresses.js';

const RUTH = 'ruth@example.org';
const SAM = 'sam@example.org';

const parseEmails = (text) => parseAddresses(text).people.map(({ email }) => email);

describe('parseAddresses finds both addresses, and rejects nothing, in', () => {
  const cases = [
    ['a comma-separated list', `${RUTH}, ${SAM}`],
    ['a list with a trailing semicolon', `${RUTH}; ${SAM};`],
    ['a space-separated list', `${RUTH} ${SAM}`],
    ['Windows lines with blank ones', `\r\n${RUTH}\r\n\r\n${SAM}\r\n`],
    ['a sentence', `Please add ${RUTH} and ${SAM}.`],
    ['a bulleted list', `• ${RUTH}\n- ${SAM}`],
    ['a Gmail header', `To: Ruth Adeyemi <${RUTH}>, "Lee, Sam" <${SAM}>`],
    ['an Outlook header', `Adeyemi, Ruth <${RUTH}>; 'Sam Lee' <${SAM}>`],
    ['names with initials and titles', `"Adeyemi, Ruth, M.Div." <${RUTH}>, St.Clair, Sam <${SAM}>`],
    ['addresses used as display names', `"${RUTH}" <${RUTH}>, '${SAM}' <${SAM}>`],
    ['a forwarded plain-text mail', `Ruth [mailto:${RUTH}]; ${SAM}<mailto:${SAM}>`],
    ['mixed case and invisible characters', `\u202aRuth@Example.ORG\u202c,\u00a0${SAM}\u200b`],
    ['a list with a duplicate', `${RUTH}, ${SAM}, ${RUTH.toUpperCase()}`],
  ];
  for (const [description, text] of cases) {
    test(description, () => {
      assert.deepEqual(parseEmails(text), [RUTH, SAM]);
      assert.deepEqual(parseAddresses(text).rejected, []);
    });
  }
});

describe('parseAddresses reads the name from', () => {
  const cases = [
    ['angle brackets', `Ruth Adeyemi <${RUTH}>`],
    ['double quotes', `"Ruth Adeyemi" <${RUTH}>`],
    ["Outlook's single quotes", `'Ruth Adeyemi' <${RUTH}>`],
    ['a header line', `Cc: Ruth Adeyemi <${RUTH}>`],
    ['spreadsheet cells', `Ruth\tAdeyemi\t${RUTH}`],
    ['a CSV row', `Ruth Adeyemi,${RUTH}`],
    ['a contact list', `Ruth Adeyemi – ${RUTH}`],
    ['parentheses', `${RUTH} (Ruth Adeyemi)`],
  ];
  for (const [description, text] of cases) {
    test(description, () => {
      assert.deepEqual(parseAddresses(text).people, [{ email: RUTH, name: 'Ruth Adeyemi' }]);
    });
  }
});

test("parseAddresses straightens the apostrophe that a phone's keyboard curls", () => {
  assert.deepEqual(parseEmails('pat.o’brien@example.org'), ["pat.o'brien@example.org"]);
});

describe('parseAddresses rejects only the entry', () => {
  for (const entry of ['Sam Lee', 'sam@example', 'sam.example.org', 'sam@@example.org']) {
    test(entry, () => {
      const expected = { people: [{ email: RUTH, name: '' }], rejected: [entry] };
      assert.deepEqual(parseAddresses(`${entry}\n${RUTH}`), expected);
    });
  }
});

test('parseAddresses does not take a mistyped address for the name of the next one', () => {
  assert.deepEqual(parseAddresses(`sam.example.org, ${RUTH}`).rejected, ['sam.example.org']);
});

describe('isAddress', () => {
  const cases = [
    ['accepts a tag and a subdomain', 'ruth+rota@mail.st-marks.org.uk', true],
    ['accepts an international domain', 'pfarrer@münster.example', true],
    ['rejects consecutive dots', 'ruth..a@example.org', false],
    ['rejects a line break', `${RUTH}\n`, false],
    ['rejects 255 characters', '@example.org'.padStart(255, 'a'), false],
  ];
  for (const [description, text, expected] of cases) {
    test(description, () => assert.equal(isAddress(text), expected));
  }
});
