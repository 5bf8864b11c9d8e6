import { concurrently } from 'concurrently';

const apiPort = process.env.PORT ?? '8080';
const metroPort = process.env.METRO_PORT ?? '8081';

console.log('Compiling the server. The first build takes a few minutes.');
console.log(`API: http://localhost:${apiPort}  App: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      // A phone reaches the API on the LAN address that it loaded the bundle from.
      env: { PORT: apiPort, HOST: process.env.HOST ?? '0.0.0.0' },
    },
    {
      name: 'app',
      command: `expo start dev --go --port ${metroPort}`,
      env: {
        EXPO_PUBLIC_API_PORT: apiPort,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
      },
    },
  ],
  // Raw mode passes the terminal to Expo, which needs it for the QR code and its key commands.
  { raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
