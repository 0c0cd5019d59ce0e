import { describe, expect, it } from 'vitest';
import { getClientAddress } from '../../src/http/client-address';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { config } = server.dependencies;

describe('rate limits', () => {
  it('refuse requests over REQUESTS_PER_MINUTE_PER_CLIENT', async () => {
    const client = server.createClientWith({
      config: { ...config, REQUESTS_PER_MINUTE_PER_CLIENT: 1 },
    });
    await client.call('getServerInfo');

    expect((await client.callForError('getServerInfo')).code).toBe('rate_limited');
  });

  it('refuse sign-in requests over SIGN_IN_REQUESTS_PER_HOUR_PER_IP', async () => {
    const client = server.createClientWith({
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
