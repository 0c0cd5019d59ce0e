import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Environment } from '../../src/infrastructure/config';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../../..');

/** Without the test run's own settings, so that only the .env file configures the server. */
const childEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(DATABASE_URL|PORT|NODE_ENV|NODE_PATH|npm_config_local_prefix)$/.test(name),
  ),
);

export async function runNpm(directory: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', args, {
    cwd: directory,
    env: childEnvironment,
  });
  return stdout;
}

/** Follows docs/deploying.md, and returns the directory of the install. */
export async function createProductionInstall(variables: Environment): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'worthrobe-release-'));
  await runNpm(REPOSITORY_DIRECTORY, 'run', 'build');
  await cp(join(REPOSITORY_DIRECTORY, 'dist'), directory, { recursive: true });
  await runNpm(directory, 'ci', '--omit=dev', '--workspace', 'apps/server');

  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(join(directory, '.env'), lines.join(''));
  return directory;
}

export async function startProductionServer(directory: string) {
  const child = spawn('npm', ['start'], {
    cwd: directory,
    env: childEnvironment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise<number>((resolvePort, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server started')) resolvePort(JSON.parse(line).port);
    });
    void exit.then(([exitCode]) => reject(new Error(`npm start ended with exitCode ${exitCode}`)));
  });

  return {
    origin: `http://127.0.0.1:${port}`,
    /** Resolves to the exit code. */
    async stop(): Promise<number | null> {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
