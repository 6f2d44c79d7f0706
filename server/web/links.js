/** URLs of app screens, for mails and the calendar feed. None contains a credential. */

export const getOccurrenceUrl = ({ publicUrl }, occurrenceId) =>
  `${publicUrl}/meetings/${occurrenceId}`;

export const getActionItemsUrl = ({ publicUrl }) => `${publicUrl}/action-items`;
