import { networkInterfaces } from 'node:os';
import { concurrently } from 'concurrently';
import { API_PORT, APP_PORT } from './port-numbers.ts';
import { prepareDevDatabase } from './prepare-database.ts';

await prepareDevDatabase();

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
console.log(`Open the app at http://localhost:${APP_PORT}`);
if (lanAddress)
  console.log(`In a development build on a phone, enter http://${lanAddress}:${APP_PORT}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false server/dev/main.ts' },
    {
      name: 'app',
      cwd: 'app',
      command: `expo start --dev-client --port ${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        // These three let Expo start without a network.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
