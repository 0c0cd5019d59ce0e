import { runOnce } from 'graphile-worker';
import { afterAll, inject } from 'vitest';
import { createOriginPolicy } from '../../dev/origin-policy';
import { createAdminProgram } from '../../src/admin-program';
import { createApp } from '../../src/app';
import { parseConfig, type Environment } from '../../src/infrastructure/config';
import {
  closeDependencies,
  createDependencies,
  type Dependencies,
} from '../../src/infrastructure/dependencies';
import { createHttpClient } from '../../src/infrastructure/http-client';
import { createRunnerOptions } from '../../src/infrastructure/job-worker';
import { createLogger } from '../../src/infrastructure/logger';
import type { Mail } from '../../src/infrastructure/mailer';
import { jobHandlers } from '../../src/module-registry';
import type { NewAccount } from '../../src/modules/auth/accounts';
import { initializeModules } from '../../src/server';
import { createTemporaryEnvironment } from './temporary-environment';
import { createTestAccount, type TestAccount } from './test-account';
import { createTestClient, type TestClient } from './test-client';

export interface TestServerOptions {
  environment?: Environment;
  /** The loopback origins that the server may fetch from. It can reach nothing else. */
  allowedOrigins?: string[];
  dependencies?: Partial<Dependencies>;
}

export interface TestServer {
  dependencies: Dependencies;
  anonymous: TestClient;
  sentMails: Mail[];
  logLines: string[];
  fetchPath(path: string, init?: RequestInit): Promise<Response>;
  /** An anonymous client of a second app, which shares every dependency but `overrides`. */
  createClientWith(overrides: Partial<Dependencies>): TestClient;
  createAccount(account?: Partial<NewAccount>): Promise<TestAccount>;
  /** Stops the injected clock at `time`; null returns it to the system's time. */
  setTime(time: Date | string | null): void;
  /** Runs the due jobs and those that they enqueue. Throws if one fails. */
  runJobs(): Promise<void>;
  runScheduledJob(jobName: string): Promise<void>;
  /** Runs an admin command and returns its output. */
  runCommand(...args: string[]): Promise<string>;
}

async function runJobs(dependencies: Dependencies): Promise<void> {
  const failures: unknown[] = [];
  const handlers = jobHandlers.map((handler) => ({
    ...handler,
    run: (...args: Parameters<typeof handler.run>) =>
      handler.run(...args).catch((error: unknown) => {
        failures.push(error);
        throw error;
      }),
  }));
  await runOnce(createRunnerOptions(dependencies, handlers));
  if (failures.length > 0) throw failures[0];
}

async function runCommand(dependencies: Dependencies, args: string[]): Promise<string> {
  let output = '';
  const program = createAdminProgram(async (action) => {
    output = await action(dependencies);
  });
  await program.parseAsync(args, { from: 'user' });
  return output;
}

/** Call it at the top level of a test file: the real app, in process, on a database of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const environment = await createTemporaryEnvironment(inject('templateDatabaseName'));
  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  let fixedTime: Date | null = null;

  const dependencies: Dependencies = {
    ...(await createDependencies({
      config: parseConfig({
        ...environment.variables,
        SMTP_URL: 'smtp://unused.invalid',
        ...options.environment,
      }),
      logger: createLogger('debug', { write: (line) => logLines.push(line) }),
      httpClient: createHttpClient(createOriginPolicy(options.allowedOrigins ?? [])),
      receiptVerifier: null,
    })),
    clock: { now: () => fixedTime ?? new Date() },
    mailer: { sendMail: (mail) => Promise.resolve(void sentMails.push(mail)) },
    ...options.dependencies,
  };
  afterAll(async () => {
    await closeDependencies(dependencies);
    await environment.remove();
  });
  await initializeModules(dependencies);

  const app = createApp(dependencies);
  async function fetchPath(path: string, init?: RequestInit): Promise<Response> {
    const response = await app.request(path, init, {});
    // The response does not name the cause of an internal error, so the test output does.
    if (response.status === 500) process.stderr.write(logLines.at(-1) ?? '');
    return response;
  }

  return {
    dependencies,
    anonymous: createTestClient(fetchPath),
    sentMails,
    logLines,
    fetchPath,
    createClientWith(overrides) {
      const otherApp = createApp({ ...dependencies, ...overrides });
      return createTestClient((path, init) => otherApp.request(path, init, {}));
    },
    createAccount: (account) => createTestAccount(dependencies, fetchPath, account),
    setTime(time) {
      fixedTime = time === null ? null : new Date(time);
    },
    runJobs: () => runJobs(dependencies),
    async runScheduledJob(jobName) {
      const handler = jobHandlers.find((candidate) => candidate.jobName === jobName);
      if (!handler) throw new Error(`No handler has jobName ${jobName}`);
      await handler.run(dependencies, {});
    },
    runCommand: (...args) => runCommand(dependencies, args),
  };
}
