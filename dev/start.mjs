import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const PORT = process.env.PORT ?? '3000';
const WEB_PORT = process.env.WEB_PORT ?? '8081';
const ADMIN_PORT = process.env.ADMIN_PORT ?? '5173';
const testLogins = JSON.parse(readFileSync(new URL('test-logins.json', import.meta.url), 'utf8'));
// Under `concurrently`, Expo prints neither its QR code nor its address on the local network.
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`
Hayon
  App preview   http://localhost:${WEB_PORT}
  Phone         http://${lanAddress ?? 'localhost'}:${WEB_PORT} (in a development build)
  Back office   http://localhost:${ADMIN_PORT}/admin/
  API           http://localhost:${PORT}

Test logins (each sign-in code is printed below)
${testLogins.map(({ email, role }) => `  ${role.padEnd(14)}${email}`).join('\n')}
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run start:dev --prefix server' },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${WEB_PORT}`,
      // The last three stop Expo's own downloads, so that it starts with no network.
      env: {
        EXPO_PUBLIC_API_PORT: PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
    { name: 'admin', command: `vite admin --port ${ADMIN_PORT} --clearScreen false` },
  ],
  { killOthersOn: ['failure'], prefixColors: ['green', 'blue', 'magenta'] },
);
result.catch(() => (process.exitCode = 1));
