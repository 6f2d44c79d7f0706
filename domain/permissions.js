/**
 * Maps each permission to the roles that grant it. The server enforces this table, and the app
 * reads it to choose which controls to render.
 */
const ROLES_BY_PERMISSION = {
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

/** `roles` is `{ organiser, participant, assignee }`, each a boolean. */
export const hasPermission = (roles, permission) =>
  ROLES_BY_PERMISSION[permission].some((role) => roles[role]);

/** Returns the roles of `userId` in an API Meeting and, optionally, one of its action items. */
export const getRoles = (meeting, userId, actionItem) => ({
  organiser: meeting.organiserId === userId,
  participant: meeting.participants.some(({ id }) => id === userId),
  assignee: actionItem?.assignee.id === userId,
});
