/** The app's own addresses, for mails and the calendar feed. Opening one signs nobody in. */

export const occurrenceUrl = ({ publicUrl }, occurrenceId) =>
  `${publicUrl}/meetings/${occurrenceId}`;

export const actionItemsUrl = ({ publicUrl }) => `${publicUrl}/action-items`;
