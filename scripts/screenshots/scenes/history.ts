import type { Page } from '@playwright/test';
import type { ClosetHistory, ValueSnapshot } from '@worthrobe/contract';
import { addDays } from '@worthrobe/valuation';
import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import {
  buildClosetHistory,
  buildSnapshot,
} from '../../../apps/mobile/test/fake-api/handlers/history';
import { addApprovedSource } from '../../../apps/mobile/test/support/approved-sources';
import { scrollToCenter } from '../gestures';
import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene, SceneContext } from '../scene';

const HISTORY_URL_PATTERN = '**/closets/*/snapshots';

const openHistoryTab = (page: Page): Promise<void> =>
  page.getByRole('tab', { name: 'History' }).click();

async function addValuedPiece({ getAccount, createAccount }: SceneContext): Promise<void> {
  const account = getAccount();
  const moderator = await createAccount({ role: 'moderator' });
  const piece = await account.createPiece({
    name: 'Air Jordan 1 Chicago',
    purchasePriceCents: 20_000,
  });
  await addApprovedSource({ account, moderator, pieceId: piece.id }, { priceCents: 28_000 });
}

/** Ten years, with one year missing and a month in which nothing was valued. */
function buildLongHistory(): ClosetHistory {
  const snapshots = Array.from({ length: 3650 }, (_, day): ValueSnapshot[] => {
    const totalPaidCents = 200_000_000 + Math.floor(day / 400) * 250_000_000;
    const estimateCents = Math.round(totalPaidCents * (1.15 + Math.sin(day / 90) / 12));
    const date = addDays('2016-01-01', day);
    if (day > 1200 && day < 1565) return [];
    return [
      day > 2500 && day < 2560
        ? buildSnapshot(date, null)
        : buildSnapshot(date, estimateCents, { totalPaidCents }),
    ];
  });
  return buildClosetHistory(snapshots.flat());
}

export const scenes: Scene[] = [
  {
    name: 'year',
    account: { email: SEED_ACCOUNTS.member.email },
    async run({ page, capture }) {
      await openHistoryTab(page);
      await page.getByText('What moved it').waitFor();
      await capture('chart');
      await page.getByRole('radio', { name: /^1Y/ }).click();
      await page.getByRole('slider').click({ position: { x: 150, y: 80 } });
      await capture('selected-day');
      await scrollToCenter(page.getByText('By category'));
      await capture('breakdown');
    },
  },
  {
    name: 'first-snapshot',
    prepare: addValuedPiece,
    async run({ page, pressButton, capture }) {
      await openHistoryTab(page);
      await page.getByText('No history yet').waitFor();
      await capture('empty');
      const progress = { status: 'running', completedCount: 5, totalCount: 12 };
      await page.route('**/refresh', (route) =>
        route.request().method() === 'GET' ? route.fulfill({ json: progress }) : route.continue(),
      );
      await pressButton('Take the first snapshot');
      await page.getByText('Refreshed 5 of 12 pieces').last().waitFor();
      await capture('refreshing');
      await page.unrouteAll();
      await page.getByRole('slider').waitFor();
      await capture('one-point');
    },
  },
  {
    name: 'ten-years',
    prepare: ({ page }) =>
      page.route(HISTORY_URL_PATTERN, (route) => route.fulfill({ json: buildLongHistory() })),
    async run({ page, capture }) {
      await openHistoryTab(page);
      await page.getByRole('radio', { name: 'All time' }).click();
      await capture('gaps');
    },
  },
  {
    name: 'unavailable',
    prepare: ({ page }) => page.route(HISTORY_URL_PATTERN, () => undefined),
    async run({ page, pressButton, capture }) {
      await openHistoryTab(page);
      await capture('loading');
      await page.getByText('Needs a connection').waitFor();
      await capture('offline');
      await page.route(HISTORY_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await pressButton('Try again');
      await page.getByText("That didn't load").waitFor();
      await capture('failed');
      await page.unroute(HISTORY_URL_PATTERN);
      await pressButton('Try again');
      await page.getByText('No history yet').waitFor();
      await capture('nothing-valued');
    },
  },
];
