/** Sends every due mail, then removes and returns the mails that `startTestServer` has collected. */
export async function drainMails({ server, mails }) {
  await server.runJob('outbox');
  return mails.splice(0);
}

export const getRecipients = (mails) => mails.map(({ to }) => to).sort();
