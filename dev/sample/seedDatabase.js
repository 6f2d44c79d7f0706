import { once } from 'node:events';
import dayjs from 'dayjs';
import { createServer } from '../../server/createServer.js';
import { findSignInCode, signInByCode } from '../apiClient.js';
import { MEETINGS } from './meetings.js';
import { PEOPLE } from './people.js';
import { seedMeeting } from './seedMeeting.js';
import { TEMPLATES } from './templates.js';

/** Fills an empty `db` with the sample church, through a temporary instance of the real server. */
export async function seedDatabase({ db, settings, log, now }) {
  const today = dayjs(now);
  let time = now;
  const mails = [];
  const server = createServer({
    db,
    settings,
    log,
    clock: { now: () => time },
    mailer: { send: async (mail) => mails.push(mail) },
    isAddressAllowed: () => true,
  });
  await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.httpServer.address().port}`;
  const getCode = () => findSignInCode(mails.at(-1));

  const clients = {};
  for (const [key, { email, displayName }] of Object.entries(PEOPLE)) {
    clients[key] = await signInByCode({ url, getCode }, email, displayName);
  }
  for (const meeting of MEETINGS) {
    await seedMeeting({ clients, today, setTime: (instant) => (time = instant) }, meeting);
  }
  for (const { owner, name, items } of TEMPLATES) {
    await clients[owner].request('POST', '/templates', { name, items });
  }
  await server.close();
}
