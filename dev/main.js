/** `npm run dev`: runs dev/server.js and Expo behind one port. Ctrl-C stops all of them. */
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import concurrently from 'concurrently';
import { createGateway } from './gateway.js';
import { APP_PORT, findFreePort, SERVER_PORT } from './ports.js';
import { PEOPLE } from './sample/people.js';

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const browserUrl = `http://localhost:${APP_PORT}`;
const phoneUrl =
  process.env.EXPO_PACKAGER_PROXY_URL ??
  `http://${lanInterface?.address ?? 'localhost'}:${APP_PORT}`;

const loginLines = Object.values(PEOPLE).map(
  ({ email, displayName, role }) => `    ${email.padEnd(26)}${displayName}, ${role}`,
);

const banner = `
  Vestry is running. Ctrl-C stops it.

    In a browser   ${browserUrl}  (the first load builds the app, and is slow)
    In Expo Go     ${phoneUrl.replace(/^http/, 'exp')}

  Sign in as one of the sample church, or with any other address to start empty.
  The code appears here, in this terminal.

${loginLines.join('\n')}

  For a fresh sample church, stop Vestry and delete data/dev.
`;

for (const port of [APP_PORT, SERVER_PORT]) {
  await findFreePort(port).catch(() => {
    console.error(`Port ${port} is in use. Stop the process that listens on it, and try again.`);
    process.exit(1);
  });
}

const bundlerPort = await findFreePort();
const gateway = createGateway({
  serverUrl: `http://127.0.0.1:${SERVER_PORT}`,
  bundlerUrl: `http://127.0.0.1:${bundlerPort}`,
});
await once(gateway.listen(APP_PORT), 'listening');

// Expo's ready message names bundlerPort, which has no API, so the banner replaces that line.
const isExpoReadyLine = (line) => line.includes('Waiting on') && line.includes(`:${bundlerPort}`);
const outputStream = new PassThrough();
createInterface(outputStream).on('line', (line) =>
  console.log(isExpoReadyLine(line) ? banner : line),
);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output dev/server.js',
      env: { PORT: SERVER_PORT, PUBLIC_URL: browserUrl },
    },
    {
      name: 'expo',
      command: `expo start --port ${bundlerPort}`,
      env: {
        EXPO_PACKAGER_PROXY_URL: phoneUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        // .env has production settings, whose EXPO_PUBLIC_API_URL must not apply here.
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
