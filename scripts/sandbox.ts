import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../apps/server');

export interface Sandbox {
  apiUrl: string;
  stop(): Promise<void>;
}

/** Start a disposable, seeded API server and worker on PostgreSQL and Redis. */
export async function startSandbox(): Promise<Sandbox> {
  const python = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  const child = spawn(python, ['-m', 'dev.sandbox'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.stdin.end();
    await exit;
  }

  for await (const apiUrl of createInterface({ input: child.stdout })) return { apiUrl, stop };
  throw new Error('dev.sandbox exited before printing its URL');
}
