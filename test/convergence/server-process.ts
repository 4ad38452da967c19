/** Runs the real server on a free loopback port, with a database that it drops on exit. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

export class ServerProcess {
  /** A connection without faults. */
  transport;
  private child;

  async start() {
    const port = await findFreePort();
    const options = ['--host', '127.0.0.1', '--port', String(port), '--temporary-database'];
    this.transport = { baseUrl: `http://127.0.0.1:${port}`, fetch: nodeFetch };
    this.child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', ...options], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await once(this.child, 'spawn');
    while (!(await nodeFetch(`${this.transport.baseUrl}/health`).catch(() => null))?.ok) {
      if (!this.isRunning()) throw new Error(`The server exited with exitCode=${this.child.exitCode}`);
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async stop() {
    if (!this.isRunning()) return;
    this.child.kill('SIGTERM');
    await once(this.child, 'exit');
  }

  private isRunning() {
    return this.child.exitCode === null && this.child.signalCode === null;
  }
}
