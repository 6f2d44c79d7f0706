import { getDisplayName } from '../domain/users';

/** Returns the first letters of the first and last words of a name: "RA" for "Ruth Adeyemi". */
export function getInitials(user) {
  const [name] = getDisplayName(user).split('@');
  const letters = name.split(/[\s._(]+/).flatMap((word) => [...word].slice(0, 1));
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

/** Joins the non-empty `parts` of a subtitle. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const getParticipantSubtitle = (meeting, user) =>
  joinDetails(user.id === meeting.organiserId && 'Organiser', user.displayName && user.email);
