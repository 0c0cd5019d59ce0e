import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server';
import { startSmtpTestServer } from '../../dev/smtp-test-server';
import { createApp } from '../../src/app';
import { connectDatabase } from '../../src/infrastructure/database';
import { createSmtpMailer } from '../../src/infrastructure/mailer';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { config, logger } = server.dependencies;

const closedServer = await startLoopbackServer(() => undefined);
await closedServer.close();
const closedHost = new URL(closedServer.origin).host;

describe('with PostgreSQL unreachable', () => {
  const database = connectDatabase(`postgres://user@${closedHost}/none`, 4, logger);
  const app = createApp({ ...server.dependencies, database });
  afterAll(() => database.$client.end());

  it.each([
    ['/health', 200],
    ['/ready', 503],
  ])('%s returns %i', async (path, expected) => {
    expect((await app.request(path)).status).toBe(expected);
  });
});

describe('mail', () => {
  const body = { email: 'smtp@example.com' };

  it('reaches an SMTP server', async () => {
    const smtpServer = await startSmtpTestServer();
    const client = server.createClientWith({
      mailer: createSmtpMailer(smtpServer.url, config.MAIL_FROM),
    });

    await client.call('requestSignInCode', { body });
    await smtpServer.close();

    expect(smtpServer.receivedCodes).toEqual([
      { ...body, signInCode: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  it('fails with service_unavailable when the SMTP server is down', async () => {
    const mailer = createSmtpMailer(`smtp://${closedHost}`, config.MAIL_FROM);

    const error = await server
      .createClientWith({ mailer })
      .callForError('requestSignInCode', { body });

    expect(error.code).toBe('service_unavailable');
  });
});
