import { formatCount } from '../../domain/text';
import { formatMediumDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/labels';
import { ListCard } from '../list/ListCard';
import { ListRow } from '../list/ListRow';

const FAILURE_PROPS = { icon: 'alert-circle-outline', tone: 'overdue' };

/** The backup and mail status of GET /team. */
export function ServerHealth({ team: { lastBackupAt, backupError, failingMails } }) {
  return (
    <ListCard>
      <ListRow
        icon="server-outline"
        title="Last good backup"
        subtitle={
          lastBackupAt
            ? joinDetails(formatMediumDate(lastBackupAt), formatTime(lastBackupAt))
            : 'None yet. One is made every night.'
        }
      />
      {Boolean(backupError) && (
        <ListRow title="The last backup failed" subtitle={backupError} {...FAILURE_PROPS} />
      )}
      {failingMails.length === 0 && (
        <ListRow icon="mail-outline" title="Mail" subtitle="Nothing is failing" />
      )}
      {failingMails.map(({ id, to, error, attempts, gaveUp }) => (
        <ListRow
          key={id}
          title={`Mail to ${to} ${gaveUp ? 'was refused' : 'is being retried'}`}
          subtitle={joinDetails(formatCount(attempts, 'try', 'tries'), error)}
          {...FAILURE_PROPS}
        />
      ))}
    </ListCard>
  );
}
