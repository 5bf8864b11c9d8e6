import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rmSync } from 'node:fs';
import { expect } from '@playwright/test';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  await once(server, 'close');
  return port;
}

/** Builds and starts the server's dev entry on a temporary database, in a time zone other than UTC. */
export async function startDevServer() {
  const binaryPath = path.join(tmpdir(), `punnet-dev-${randomUUID()}`);
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './dev'], { stdio: 'inherit' });

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(binaryPath, ['-temporary'], {
    cwd: 'server',
    stdio: ['ignore', 'ignore', process.env.E2E_SERVER_LOG ? 'inherit' : 'pipe'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      TZ: 'America/Los_Angeles',
    },
  });
  const closed = once(server, 'close');
  let lastOutput = '';
  server.stderr?.on('data', (chunk) => (lastOutput = String(chunk)));

  const isHealthy = () =>
    fetch(`${url}/healthz`).then(
      (response) => response.ok,
      () => false,
    );
  await Promise.race([
    expect.poll(isHealthy, { timeout: 120_000 }).toBe(true),
    closed.then(() => Promise.reject(new Error(`The dev server exited: ${lastOutput}`))),
  ]);

  async function stop() {
    server.kill();
    await closed;
    rmSync(binaryPath);
  }
  return { url, stop };
}
