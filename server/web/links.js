/** Links to app screens, as a document's `{ label, url }`. No URL contains a credential. */

export const getHomeLink = ({ publicUrl }) => ({ label: 'Open Vestry', url: `${publicUrl}/` });

export const getOccurrenceLink = ({ publicUrl }, occurrenceId) => ({
  label: 'Open the meeting',
  url: `${publicUrl}/meetings/${occurrenceId}`,
});

export const getActionItemsLink = ({ publicUrl }) => ({
  label: 'Open my action items',
  url: `${publicUrl}/action-items`,
});
