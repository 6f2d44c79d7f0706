/**
 * Who may do what. The server enforces this table, and the app reads it to choose which controls
 * to show. A person's standing is `{ organiser, participant, assignee }`, each true or false.
 */
const RULES = {
  readMeeting: ['participant'],
  tickAgenda: ['participant'],
  writeNote: ['participant'],
  editMeeting: ['organiser'],
  editAgenda: ['organiser'],
  editParticipants: ['organiser'],
  editActionItems: ['organiser'],
  sendRecap: ['organiser'],
  setActionStatus: ['organiser', 'assignee'],
};

export const may = (standing, deed) => RULES[deed].some((role) => standing[role]);

/** A person's standing in a Meeting as the API returns it, and towards one of its action items. */
export const standingIn = (meeting, userId, actionItem) => ({
  organiser: meeting.organiserId === userId,
  participant: meeting.participants.some(({ id }) => id === userId),
  assignee: actionItem?.assignee.id === userId,
});
