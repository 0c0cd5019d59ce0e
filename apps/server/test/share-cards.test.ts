import { cardStyleSchema, FREE_CARD_STYLES, type NewShareCard } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { shareCards } from '../src/modules/share-cards/tables';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const collector = await server.createAccount();
const member = await server.createAccount({ membership: 'member' });

const MEMBER_OPTIONS: Partial<NewShareCard>[] = [
  ...cardStyleSchema.options
    .filter((style) => !FREE_CARD_STYLES.includes(style))
    .map((style) => ({ style })),
  { background: 'photo' },
];

function buildCard(targetId: string, options: Partial<NewShareCard> = {}): NewShareCard {
  return {
    scope: 'closet',
    targetId,
    style: 'spotlight',
    background: 'violet',
    unit: 'pct',
    ...options,
  };
}

describe('POST /share-cards', () => {
  it.each(FREE_CARD_STYLES)("stores a free user's %s card", async (style) => {
    const body = buildCard(collector.closetId, { style });
    const { id } = await collector.call('createShareCard', { body });
    const rows = await server.dependencies.database
      .select()
      .from(shareCards)
      .where(eq(shareCards.id, id));
    expect(rows).toMatchObject([{ ...body, ownerId: collector.user.id }]);
  });

  it.each(MEMBER_OPTIONS)('refuses %o for a free user', async (options) => {
    const body = buildCard(collector.closetId, options);
    expect((await collector.callForError('createShareCard', { body })).code).toBe(
      'membership_required',
    );
  });

  it.each(MEMBER_OPTIONS)('accepts %o for a member', async (options) => {
    const body = buildCard(member.closetId, options);
    expect(await member.call('createShareCard', { body })).toMatchObject(body);
  });

  it("refuses another user's closet", async () => {
    const body = buildCard(member.closetId);
    expect((await collector.callForError('createShareCard', { body })).code).toBe('not_found');
  });
});
