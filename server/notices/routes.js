import { buildRecapDocument, getDisplayName } from '../../domain/recap.js';
import { createOccurrenceGuard } from '../access/guards.js';
import { getDetail } from '../detail/detail.js';
import { enqueueMail } from '../mail/outbox.js';
import { getOccurrenceLink } from '../web/links.js';

export const recapRoutes = [
  {
    method: 'POST',
    path: '/occurrences/:id/recap',
    guard: createOccurrenceGuard('sendRecap'),
    status: 202,
    handle(context) {
      const { series, occurrence, settings, user } = context;
      const detail = getDetail(context, series, occurrence);
      const recipients = detail.meeting.participants.map(({ email }) => email);
      const document = {
        ...buildRecapDocument(detail),
        link: getOccurrenceLink(settings, occurrence.id),
        footnote: `Sent to everyone in this meeting by ${getDisplayName(user)}.`,
      };
      enqueueMail(context, { kind: 'recap', recipients, document });
      return { recipientCount: recipients.length };
    },
  },
];
