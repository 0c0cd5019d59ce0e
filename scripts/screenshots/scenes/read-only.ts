import { addPieces, LUXURY, STREETWEAR } from '../sample-closets';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

export const scenes: Scene[] = [
  {
    name: 'ended-membership',
    account: { membership: 'member' },
    async prepare(context) {
      const account = context.getAccount();
      const { id: closetId } = await account.call('createCloset', { body: { name: 'Vault' } });
      const pieces = [...LUXURY, ...STREETWEAR];
      await addPieces(
        context,
        account,
        pieces.map((piece) => ({ ...piece, closetId })),
      );
      await context.createAccount({ email: account.email, membership: 'free' });
    },
    async run(context) {
      const { page, pressButton, capture } = context;
      await pressButton(/, switch closet$/);
      await capture('switcher');
      await page.getByText('Vault').click();
      await page.getByText('This closet is read-only').waitFor();
      await capture('closet');
      await pressButton(/^Navy wool varsity jacket,/);
      await capture('piece');
      await pressButton('Back');
      await pressButton(/^Green dial diver,/);
      await pressButton(/^Sources,/);
      await capture('sources');
      await pressButton('Back');
      await pressButton('Back');
      await pressButton('Add a piece');
      await pressButton(/^Enter by hand,/);
      await capture('piece-form');
      await pressButton('Back');
      await pressButton(/, switch closet$/);
      await pressButton(/^Rename or delete/);
      await capture('closet-form');
      await pressButton('Back');
      await openSetting(context, 'Privacy');
      await page.getByRole('switch').last().scrollIntoViewIfNeeded();
      await capture('privacy');
    },
  },
];
