import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pieceSchema, sourceSchema } from '@worthrobe/contract';
import { computeClosetTotals } from '@worthrobe/valuation';
import { readPieceSources } from '../../src/sync/cache/account-cache';
import { changeSchema } from '../../src/sync/outbox/outbox-entry';
import { phoneState } from '../support/fake-native/phone-state';
import { databases, launchRuntime, type TestRuntime } from './runtime-support';

// Each file is what one release left on a phone. Never edit one: migrate what it holds.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/phone-stores');

type PhoneStore = Record<'asyncStorage' | 'secureStorage', Record<string, string>>;

describe.each(readdirSync(FIXTURE_DIRECTORY))('the phone store %s, opened offline', (fileName) => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    const store = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8')) as PhoneStore;
    phoneState.asyncStorage = new Map(Object.entries(store.asyncStorage));
    phoneState.secureStorage = new Map(Object.entries(store.secureStorage));
    phoneState.isOnline = false;
    runtime = await launchRuntime();
  });

  it('is still signed in', () => {
    expect(runtime.sessionStore.getState().session?.user.email).toBe('collector@example.com');
  });

  it('still holds one unsent change of every type', () => {
    const changes = runtime.view.outboxEntries.map((entry) => changeSchema.parse(entry.change));

    expect(changes.map((change) => change.type).sort()).toEqual([
      'createPiece',
      'deletePiece',
      'deleteSale',
      'saveSale',
      'updateCloset',
      'updatePiece',
      'updateUser',
      'uploadPhoto',
    ]);
  });

  it('totals the closet with the unsent changes applied', () => {
    const pieces = runtime.view.pieces.map((piece) => pieceSchema.parse(piece));

    expect(computeClosetTotals(pieces)).toMatchObject({
      pieceCount: 3,
      totalPaidCents: 21_000,
      totalEstimateCents: 28_000,
    });
  });

  it("reads a piece's sources", async () => {
    const sources = await readPieceSources(databases.cache, String(runtime.view.pieces[0]?.id));

    expect(sources.map((source) => sourceSchema.parse(source).priceCents)).toEqual([
      25_000, 30_000, 28_000,
    ]);
  });
});
