import { endpoints, type EndpointName } from '@worthrobe/contract';
import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { changeCloset, createPublicAccount, storePhoto } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';
import {
  createSentinelAccount,
  findSentinels,
  SENTINELS,
  type SentinelName,
} from './sentinel-account';
import { buildSentinelRequest } from './sentinel-requests';

const server = await startTestServer();
const { owner, ids } = await createSentinelAccount(server);
const moderator = await server.createAccount({ role: 'moderator' });

const PUBLIC_VIEWS: EndpointName[] = ['listFeedPieces', 'getPublicCloset', 'listPublicPieces'];
const MODERATOR_FIELDS: SentinelName[] = ['size', 'condition', 'sourceUrl', 'submittedUrl'];

const routeNames = Object.keys(endpoints) as EndpointName[];

async function readResponse(caller: TestAccount, name: EndpointName): Promise<string> {
  const request = await buildSentinelRequest(name, { owner, ids, caller, moderator });
  const response = await caller.send(name, request);
  const text = await response.text();
  // A request that fails validation never reaches the handler, so it would pass for any handler.
  if (text.includes('"invalid_request"') || response.status >= 500) {
    throw new Error(`${name} returned ${response.status}: ${text}`);
  }
  return text;
}

it('finds every sentinel in the sync of its owner', async () => {
  expect(findSentinels(await readResponse(owner, 'pullChanges'))).toEqual(Object.keys(SENTINELS));
});

describe.each([
  { role: 'collector', showPnlPublic: false },
  { role: 'collector', showPnlPublic: true },
  { role: 'moderator', showPnlPublic: false },
  { role: 'moderator', showPnlPublic: true },
] as const)('a $role, with showPnlPublic $showPnlPublic,', ({ role, showPnlPublic }) => {
  let caller: TestAccount;

  beforeAll(() => changeCloset(owner, { showPnlPublic }));

  // A new caller for each route, because a route can block the owner or delete the caller.
  beforeEach(async () => {
    caller = await server.createAccount({ role, membership: 'member' });
    await caller.call('saveToWishlist', { params: ids, body: {} });
  });

  afterEach(() => moderator.send('unhideCloset', { params: ids }));

  function isAllowed(name: EndpointName, sentinelName: SentinelName): boolean {
    if (name === 'listPendingSources') {
      return role === 'moderator' && MODERATOR_FIELDS.includes(sentinelName);
    }
    return showPnlPublic && PUBLIC_VIEWS.includes(name) && sentinelName === 'purchasePriceCents';
  }

  it.each(PUBLIC_VIEWS)('sees the price paid in %s only if it is shown', async (name) => {
    const sentinelNames = findSentinels(await readResponse(caller, name));

    expect(sentinelNames.includes('purchasePriceCents')).toBe(showPnlPublic);
  });

  it.each(routeNames)('gets no private field from %s', async (name) => {
    const sentinelNames = findSentinels(await readResponse(caller, name));

    expect(sentinelNames.filter((sentinelName) => !isAllowed(name, sentinelName))).toEqual([]);
  });
});

describe('the log', () => {
  it('holds no private field', async () => {
    await server.anonymous.call('requestSignInCode', { body: { email: owner.user.email } });
    await owner.call('listFeedPieces', { query: { search: SENTINELS.notes } });
    await owner.send('updatePiece', { params: ids, body: { [SENTINELS.notes]: SENTINELS.size } });
    await server.fetchPath(`/${SENTINELS.serialNumber}`);

    expect(server.logLines.length).toBeGreaterThan(10);
    expect(findSentinels(server.logLines.join(''))).toEqual([]);
  });
});

describe('access to a public piece', () => {
  interface Scenario {
    publisher: TestAccount;
    viewer: TestAccount;
    params: Record<'closetId' | 'pieceId' | 'photoKey' | 'variant', string>;
  }

  async function createScenario(): Promise<Scenario> {
    const publisher = await createPublicAccount(server);
    const photoKey = await storePhoto(server, publisher);
    const { id: pieceId, closetId } = await publisher.createPiece({ photoKeys: [photoKey] });
    const params = { closetId, pieceId, photoKey, variant: 'thumbnail' };

    // A published saved copy names the same photo, and must not keep it accessible.
    const saver = await createPublicAccount(server);
    const copy = await saver.call('saveToWishlist', { params, body: {} });
    await saver.call('updatePiece', { params: { pieceId: copy.id }, body: { list: 'owned' } });
    return { publisher, viewer: await server.createAccount(), params };
  }

  async function getAccess({ viewer, params }: Scenario): Promise<object> {
    const feed = await viewer.call('listFeedPieces', { query: {} });
    return {
      isInFeed: feed.pieces.some((piece) => piece.id === params.pieceId),
      photoStatus: (await viewer.send('getPhoto', { params })).status,
    };
  }

  it('covers its feed entry and its photo', async () => {
    expect(await getAccess(await createScenario())).toEqual({ isInFeed: true, photoStatus: 200 });
  });

  it.each<[string, (scenario: Scenario) => Promise<unknown>]>([
    [
      'the closet goes private',
      ({ publisher }) => changeCloset(publisher, { visibility: 'private' }),
    ],
    [
      'a moderator hides the closet, whatever its owner sets',
      async ({ publisher, params }) => {
        await moderator.call('hideCloset', { params, body: { reason: 'Spam' } });
        await changeCloset(publisher, { visibility: 'public' });
      },
    ],
    [
      'the piece is sold',
      ({ publisher, params }) =>
        publisher.call('saveSale', { params, body: { salePriceCents: 1, saleDate: '2024-01-01' } }),
    ],
    [
      'the viewer blocks the owner',
      ({ viewer, params }) =>
        viewer.call('blockCollector', { body: { closetId: params.closetId } }),
    ],
    ['the account is deleted', ({ publisher }) => publisher.call('deleteAccount')],
  ])('ends at once when %s', async (_description, endAccess) => {
    const scenario = await createScenario();

    await endAccess(scenario);

    expect(await getAccess(scenario)).toEqual({ isInFeed: false, photoStatus: 404 });
  });
});
