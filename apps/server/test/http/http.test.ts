import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server';
import { startSmtpTestServer } from '../../dev/smtp-test-server';
import { createApp } from '../../src/app';
import { getClientAddress } from '../../src/http/client-address';
import { createOpenApiDocument } from '../../src/http/openapi';
import { connectDatabase } from '../../src/infrastructure/database';
import type { Dependencies } from '../../src/infrastructure/dependencies';
import { createSmtpMailer } from '../../src/infrastructure/mailer';
import { createTestClient, type TestClient } from '../support/test-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { config, logger } = server.dependencies;

const closedServer = await startLoopbackServer(() => undefined);
await closedServer.close();
const closedHost = new URL(closedServer.origin).host;

function createClientWith(overrides: Partial<Dependencies>): TestClient {
  const app = createApp({ ...server.dependencies, ...overrides });
  return createTestClient((path, init) => app.request(path, init, {}));
}

describe('a request body', () => {
  it.each([
    ['empty', '', 400],
    ['malformed', '{"email":', 400],
    ['not UTF-8', Buffer.from([0x22, 0xff, 0x22]), 400],
    ['not an object', 'null', 400],
    ['over 64 KB', JSON.stringify({ email: 'a'.repeat(70_000) }), 413],
  ])('that is %s is refused', async (_description, body, expected) => {
    const response = await server.fetchPath('/auth/code', { method: 'POST', body });

    expect(response.status).toBe(expected);
  });

  it('gets the message of its invalid field', async () => {
    const error = await server.anonymous.callForError('requestSignInCode', {
      body: { email: 'nobody' },
    });

    expect(error.fields).toEqual([{ path: 'email', message: 'Enter a valid e-mail address.' }]);
  });

  it.each([{ role: 'moderator' }, { membership: 'member' }, { timeZone: 'Mars/Olympus' }])(
    'cannot set %o on the user',
    async (body) => {
      const account = await server.createAccount();

      expect((await account.send('updateCurrentUser', { body })).status).toBe(400);
    },
  );
});

describe('a response', () => {
  it('for an unknown path is a JSON error', async () => {
    const response = await server.fetchPath('/unknown');

    expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
  });

  it('has the request id of its log entry', async () => {
    const response = await server.fetchPath('/health');

    expect(server.logLines.at(-1)).toContain(
      `"requestId":"${response.headers.get('X-Request-Id')}"`,
    );
  });

  it('has security headers', async () => {
    const response = await server.anonymous.send('getServerInfo');

    expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  });
});

describe('rate limits', () => {
  it('refuse requests over REQUESTS_PER_MINUTE_PER_CLIENT', async () => {
    const client = createClientWith({ config: { ...config, REQUESTS_PER_MINUTE_PER_CLIENT: 1 } });
    await client.call('getServerInfo');

    expect((await client.callForError('getServerInfo')).code).toBe('rate_limited');
  });

  it('refuse sign-in requests over SIGN_IN_REQUESTS_PER_HOUR_PER_IP', async () => {
    const client = createClientWith({
      config: { ...config, SIGN_IN_REQUESTS_PER_HOUR_PER_IP: 1, TRUSTED_PROXY_COUNT: 1 },
    });
    const headers = { 'X-Forwarded-For': '203.0.113.7' };
    await client.call('requestSignInCode', { headers, body: { email: 'first@example.com' } });

    const error = await client.callForError('requestSignInCode', {
      headers,
      body: { email: 'second@example.com' },
    });

    expect(error.code).toBe('rate_limited');
  });

  it.each([
    [0, '203.0.113.7', '192.0.2.1', '192.0.2.1'],
    [1, '198.51.100.9, 203.0.113.7', '192.0.2.1', '203.0.113.7'],
    [2, '198.51.100.9, 203.0.113.7', '192.0.2.1', '198.51.100.9'],
    [1, undefined, '::ffff:192.0.2.1', '192.0.2.1'],
    [0, undefined, '2001:db8:1:2::99', '2001:db8:1:2'],
  ])(
    'with %i proxies count X-Forwarded-For %s from %s as %s',
    (trustedProxyCount, forwardedFor, socketAddress, expected) => {
      expect(getClientAddress({ forwardedFor, socketAddress }, trustedProxyCount)).toBe(expected);
    },
  );
});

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
    const client = createClientWith({ mailer: createSmtpMailer(smtpServer.url, config.MAIL_FROM) });

    await client.call('requestSignInCode', { body });
    await smtpServer.close();

    expect(smtpServer.receivedCodes).toEqual([
      { ...body, signInCode: expect.stringMatching(/^\d{6}$/) },
    ]);
  });

  it('fails with service_unavailable when the SMTP server is down', async () => {
    const mailer = createSmtpMailer(`smtp://${closedHost}`, config.MAIL_FROM);

    const error = await createClientWith({ mailer }).callForError('requestSignInCode', { body });

    expect(error.code).toBe('service_unavailable');
  });
});

describe('the OpenAPI document', () => {
  it('is served', async () => {
    const response = await server.fetchPath('/openapi.json');

    expect(await response.json()).toHaveProperty(['paths', '/pieces', 'post']);
  });

  it('matches docs/openapi.json; update it with "npm run openapi"', async () => {
    const actual = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

    await expect(actual).toMatchFileSnapshot('../../../../docs/openapi.json');
  });
});
