import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { startDevServer } from './devServer';

async function serveWebBuild() {
  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

/** Starts the app and the API, unless E2E_APP_URL or E2E_API_URL names one that is running. */
export default async function setUpServers() {
  const app = process.env.E2E_APP_URL ? null : await serveWebBuild();
  const api = process.env.E2E_API_URL ? null : await startDevServer();
  process.env.E2E_APP_URL ??= app.url;
  process.env.E2E_API_URL ??= api.url;

  return async () => {
    app?.stop();
    await api?.stop();
  };
}
