import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server';
import { createOriginPolicy } from '../../dev/origin-policy';
import { createHttpClient } from '../../src/infrastructure/http-client';

let disallowedRequestCount = 0;
const disallowedServer = await startLoopbackServer((_request, response) => {
  disallowedRequestCount++;
  response.end();
});

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  const [, route, argument] = (request.url ?? '').split('/');
  if (route === 'redirect' && argument !== '0') {
    response.writeHead(302, { location: `/redirect/${Number(argument) - 1}` }).end();
  } else if (route === 'redirect-to-disallowed') {
    response.writeHead(302, { location: disallowedServer.origin }).end();
  } else if (route === 'gzip') {
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('a'.repeat(2000)));
  } else if (route === 'unfinished') {
    response.write('<html>');
  } else if (route === 'reset') {
    response.destroy();
  } else if (route === 'busy') {
    response.writeHead(429, { 'retry-after': '120' }).end();
  } else {
    response.end(request.headers['user-agent']);
  }
}

const server = await startLoopbackServer(handleRequest);
const client = createHttpClient(createOriginPolicy([server.origin]));

afterAll(() => Promise.all([client.close(), server.close(), disallowedServer.close()]));

describe('createHttpClient', () => {
  it('names itself in the user agent', async () => {
    const response = await client.get(server.origin);
    expect(response.body.toString()).toContain('WorthrobeBot');
  });

  it('follows five redirects and reports the final URL', async () => {
    const response = await client.get(`${server.origin}/redirect/5`);
    expect(response.url).toBe(`${server.origin}/redirect/0`);
  });

  it('returns the status and headers of an error response', async () => {
    const response = await client.get(`${server.origin}/busy`);
    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '120']);
  });

  it('decompresses the body', async () => {
    const response = await client.get(`${server.origin}/gzip`);
    expect(response.body.toString()).toBe('a'.repeat(2000));
  });

  it.each([
    ['too_many_redirects', '/redirect/6', {}],
    ['too_large', '/gzip', { maxSizeBytes: 1999 }],
    ['timeout', '/unfinished', { timeoutMs: 100 }],
    ['unreachable', '/reset', {}],
    ['not_allowed', '/redirect-to-disallowed', {}],
  ])('rejects with %s for %s', async (code, path, options) => {
    await expect(client.get(server.origin + path, options)).rejects.toMatchObject({ code });
  });

  it('sends nothing to a host name that resolves to a disallowed address', async () => {
    const url = disallowedServer.origin.replace('127.0.0.1', 'localhost');
    const restrictedClient = createHttpClient({
      isUrlAllowed: ({ origin }) => origin === url,
      isAddressAllowed: () => false,
    });
    await expect(restrictedClient.get(url)).rejects.toMatchObject({ code: 'not_allowed' });
    expect(disallowedRequestCount).toBe(0);
  });
});
