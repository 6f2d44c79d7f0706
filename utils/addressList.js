/** Validation and submission of a form's `addresses` field, which takes a pasted list. */
import { parseAddresses } from '../domain/addresses';

export function getAddressListError(text) {
  const { people, rejected } = parseAddresses(text);
  if (rejected.length > 0) return `“${rejected[0]}” is not an email address`;
  return people.length === 0 ? 'Enter an email address' : null;
}

const formatAddress = ({ name, email }) => (name ? `${name} <${email}>` : email);

/**
 * Calls `submitPerson({ email, name })` for each address in `text`, and removes each success from
 * the field, so a retry sends only the rest. Resolves to true if the field ends up empty.
 */
export async function submitAddresses(text, { updateValue, setErrors }, submitPerson) {
  const { people } = parseAddresses(text);
  const remaining = new Set(people);
  const messages = [];
  let submittedText = text;

  /** Keeps whatever the user has typed into the field since the submission. */
  function showRemaining() {
    const remainingText = [...remaining].map(formatAddress).join('\n');
    updateValue('addresses', (current = '') => current.replace(submittedText, () => remainingText));
    submittedText = remainingText;
  }

  for (const person of people) {
    try {
      if ((await submitPerson(person)) === false) continue;
      remaining.delete(person);
      showRemaining();
    } catch (error) {
      if (error.status !== 400 && error.status !== 409) throw error;
      messages.push(people.length > 1 ? `${person.email}: ${error.message}` : error.message);
    }
  }
  setErrors({ addresses: messages.join('\n') });
  return remaining.size === 0;
}
