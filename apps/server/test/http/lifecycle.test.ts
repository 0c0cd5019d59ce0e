import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createOriginPolicy } from '../../dev/origin-policy';
import { createDependencies } from '../../src/infrastructure/dependencies';
import { createHttpClient } from '../../src/infrastructure/http-client';
import { startServer, type RunningServer } from '../../src/server';
import { startTestServer } from '../support/test-server';

const { dependencies } = await startTestServer();

async function startProcess(
  role: 'api' | 'jobs',
  sendMail = (): Promise<void> => Promise.resolve(),
): Promise<RunningServer> {
  const processDependencies = await createDependencies({
    ...dependencies,
    config: { ...dependencies.config, PROCESS_ROLE: role },
    httpClient: createHttpClient(createOriginPolicy([])),
  });
  return startServer({ ...processDependencies, mailer: { sendMail } });
}

it('finishes a request in progress before it stops', async () => {
  let stopping: Promise<void> | undefined;
  const server = await startProcess('api', async () => {
    stopping = server.stop();
    await setTimeout(50);
  });

  const response = await fetch(`http://127.0.0.1:${server.port}/auth/code`, {
    method: 'POST',
    body: JSON.stringify({ email: 'shutdown@example.com' }),
  });
  await stopping;

  expect(response.status).toBe(200);
});

it('opens no port when it only runs jobs', async () => {
  const server = await startProcess('jobs');
  await server.stop();

  expect(server.port).toBeNull();
});
