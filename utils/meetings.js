/** True if `detail` has sibling occurrences. A series that was ended with 'none' keeps its past ones. */
export const isSeries = ({ recurrence, previousId, nextId }) =>
  recurrence !== 'none' || Boolean(previousId || nextId);

export const getPendingInvitations = (meeting) =>
  meeting.invitations.filter(({ status }) => status === 'pending');
