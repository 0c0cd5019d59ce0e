import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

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
