import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The real server with the demo's apiary, as a process of its own. */
export async function startDemoServer() {
  const child = spawn(process.execPath, ['--import=tsx', 'demo/main.ts'], {
    cwd: path.join(__dirname, '../../..'),
    env: { PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /^Open (\S+)\/app\//.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return { url, stop: () => (child.kill(), exited) };
  }
  throw new Error('The demo did not start');
}
