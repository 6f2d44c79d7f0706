/** `npm run dev`: the sample church's server and Expo, behind one port. Ctrl-C stops them all. */
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import concurrently from 'concurrently';
import { createGateway } from './gateway.js';
import { APP_PORT, findFreePort, SERVER_PORT } from './ports.js';
import { PEOPLE } from './sample/people.js';

const network = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const phoneUrl =
  process.env.EXPO_PACKAGER_PROXY_URL ?? `http://${network?.address ?? 'localhost'}:${APP_PORT}`;

const logins = Object.values(PEOPLE).map(
  ({ email, displayName, role }) => `    ${email.padEnd(26)}${displayName}, ${role}`,
);

const WELCOME = `
  Vestry is running. Ctrl-C stops it.

    In a browser   http://localhost:${APP_PORT}
    In Expo Go     ${phoneUrl.replace(/^http/, 'exp')}

  Sign in as one of the sample church, or with any other address to start empty.
  The code appears here, in this terminal.

${logins.join('\n')}
`;

for (const port of [APP_PORT, SERVER_PORT]) {
  await findFreePort(port).catch(() => {
    console.error(`Port ${port} is in use. Stop the program that holds it, and try again.`);
    process.exit(1);
  });
}

const bundlerPort = await findFreePort();
const gateway = createGateway({
  serverUrl: `http://127.0.0.1:${SERVER_PORT}`,
  bundlerUrl: `http://127.0.0.1:${bundlerPort}`,
});
await once(gateway.listen(APP_PORT), 'listening');

// When it is ready Expo announces its own port, where there is no API. The welcome takes that line.
const outputStream = new PassThrough();
createInterface(outputStream).on('line', (line) =>
  console.log(line.includes('Waiting on') && line.includes(`:${bundlerPort}`) ? WELCOME : line),
);

const { result } = concurrently(
  [
    { name: 'server', command: 'node --watch --watch-preserve-output dev/server.js' },
    {
      name: 'expo',
      command: `expo start --port ${bundlerPort}`,
      env: {
        EXPO_PACKAGER_PROXY_URL: phoneUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // A .env beside the code is a real server's, and must not point this app at it.
        EXPO_NO_DOTENV: '1',
      },
    },
  ],
  { outputStream, killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta'] },
);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
