import { randomUUID } from 'node:crypto';
import { endpoints, type Endpoint, type EndpointName } from '@worthrobe/contract';
import { describe, expect, it } from 'vitest';
import { routes } from '../../src/module-registry';
import { changeCloset } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import type { RawRequest } from '../support/test-client';
import { startTestServer } from '../support/test-server';
import { authorizationCases } from './all-cases';

const server = await startTestServer();

const ACCESS_BY_KIND = {
  public: 'public',
  'caller-only': 'user',
  owner: 'user',
  'public-closet': 'user',
  moderator: 'moderator',
};

const endpointNames = Object.keys(endpoints) as EndpointName[];

function getEndpoint(name: EndpointName): Endpoint {
  return endpoints[name];
}

function listNamesOfKind(kind: keyof typeof ACCESS_BY_KIND): EndpointName[] {
  return endpointNames.filter((name) => authorizationCases[name]?.kind === kind);
}

function buildPlaceholderRequest(name: EndpointName): RawRequest {
  const parameterNames = Object.keys(getEndpoint(name).params?.shape ?? {});
  return { params: Object.fromEntries(parameterNames.map((key) => [key, randomUUID()])) };
}

async function buildOwnerRequest(
  name: EndpointName,
): Promise<{ owner: TestAccount; request: RawRequest }> {
  const authorizationCase = authorizationCases[name];
  if (!authorizationCase || !('buildRequest' in authorizationCase)) {
    throw new Error(`The case of ${name} builds no request`);
  }
  const owner = await server.createAccount({ membership: 'member' });
  const piece = await owner.createPiece();
  return { owner, request: await authorizationCase.buildRequest({ server, owner, piece }) };
}

describe('the route table', () => {
  it.each(endpointNames)('has exactly one handler for %s', (name) => {
    expect(routes.filter((route) => route.endpoint === endpoints[name])).toHaveLength(1);
  });

  it.each(endpointNames)('has an authorization case that matches the access of %s', (name) => {
    const kind = authorizationCases[name]?.kind;

    expect(kind && ACCESS_BY_KIND[kind]).toBe(endpoints[name].access);
  });
});

describe('an unauthenticated caller', () => {
  const protectedNames = endpointNames.filter((name) => endpoints[name].access !== 'public');

  it.each(protectedNames)('gets 401 from %s', async (name) => {
    const response = await server.anonymous.send(name, buildPlaceholderRequest(name));

    expect(response.status).toBe(401);
  });
});

describe("a request for another user's resource", () => {
  it.each(listNamesOfKind('owner'))('gets 404 from %s, even for a moderator', async (name) => {
    const { request } = await buildOwnerRequest(name);
    const nonOwner = await server.createAccount({ membership: 'member', role: 'moderator' });

    expect((await nonOwner.send(name, request)).status).toBe(404);
  });

  it.each(listNamesOfKind('owner'))('succeeds in %s when the owner sends it', async (name) => {
    const { owner, request } = await buildOwnerRequest(name);

    expect((await owner.send(name, request)).status).toBe(200);
  });
});

describe('a request for a public view', () => {
  it.each(listNamesOfKind('public-closet'))(
    'gets 404 from %s for a private closet',
    async (name) => {
      const { request } = await buildOwnerRequest(name);
      const viewer = await server.createAccount({ role: 'moderator' });

      expect((await viewer.send(name, request)).status).toBe(404);
    },
  );

  it.each(listNamesOfKind('public-closet'))('succeeds in %s for a public closet', async (name) => {
    const { owner, request } = await buildOwnerRequest(name);
    await changeCloset(owner, { visibility: 'public' });
    const viewer = await server.createAccount();

    expect((await viewer.send(name, request)).status).toBe(200);
  });
});

describe('a collector', () => {
  it.each(listNamesOfKind('moderator'))('gets 403 from %s', async (name) => {
    const collector = await server.createAccount({ membership: 'member' });

    expect((await collector.send(name, buildPlaceholderRequest(name))).status).toBe(403);
  });
});
