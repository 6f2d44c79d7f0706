export const getDisplayName = (user) => user.displayName || user.email || 'A colleague';

/** Appends the marker to `text` if the assignee of `actionItem` has left its meeting. */
export const markFormerParticipant = (text, actionItem) =>
  actionItem.formerParticipant ? `${text} (former participant)` : text;
