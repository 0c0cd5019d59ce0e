import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'rejected-edit',
    prepare: ({ getAccount }) =>
      getAccount().createPiece({ name: 'Speedmaster Moonwatch', category: 'watch' }),
    async run({ page, getAccount, pressButton, capture }) {
      const account = getAccount();
      await pressButton(/^Speedmaster Moonwatch,/);
      await page.context().setOffline(true);
      await pressButton('Edit');
      await page.getByLabel('Notes').fill('Serviced in March. The papers are in the safe.');
      await pressButton('Save');
      await page.getByText('Mark sold').waitFor();
      await pressButton('Back');
      await page.getByText('Offline').evaluate((title) => title.scrollIntoView({ block: 'end' }));
      await capture('offline');

      const { pieces } = await account.call('listPieces', {
        params: { closetId: account.closetId },
        query: {},
      });
      for (const { id } of pieces) await account.call('deletePiece', { params: { pieceId: id } });
      await page.context().setOffline(false);
      await page.getByText("1 change wasn't saved").waitFor();
      await capture('rejected');
      await pressButton('Review');
      await capture('review');
    },
  },
];
