import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = join(__dirname, '../../server');

export interface ApiProcess {
  url: string;
  databaseUrl: string;
  stop: () => Promise<void>;
}

/** Starts server/dev/e2e.py on a free port: on `databaseUrl`, or else on a database of its own. */
export async function startApiProcess(databaseUrl?: string): Promise<ApiProcess> {
  const child = spawn(
    '.venv/bin/python',
    ['-m', 'dev.e2e', ...(databaseUrl ? [databaseUrl] : [])],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof firstLine !== 'string') {
    throw new Error(`dev.e2e exited with code ${firstLine} before it printed its URL`);
  }
  return {
    ...JSON.parse(firstLine),
    stop: async () => {
      child.stdin.end();
      await exit;
    },
  };
}
