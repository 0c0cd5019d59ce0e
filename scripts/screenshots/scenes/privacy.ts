import { addPieces, STREETWEAR } from '../sample-closets';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

export const scenes: Scene[] = [
  {
    name: 'public',
    prepare: (context) => addPieces(context, context.getAccount(), STREETWEAR),
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Privacy');
      await page.getByRole('switch', { name: /^Public closet/ }).click();
      await capture('privacy');
      await pressButton(/^Preview what others see/);
      await capture('preview');
      await pressButton('Back');
      await page.context().setOffline(true);
      await capture('privacy-offline');
    },
  },
  {
    name: 'hidden',
    async prepare({ getAccount, createAccount }) {
      const params = getAccount();
      await params.call('updateCloset', { params, body: { visibility: 'public' } });
      const moderator = await createAccount({ role: 'moderator' });
      await moderator.call('hideCloset', { params, body: { reason: 'Spam or advertising' } });
    },
    async run(context) {
      await openSetting(context, 'Privacy');
      await context.capture('privacy-hidden');
      await context.pressButton(/^Preview what others see/);
      await context.capture('preview-empty');
    },
  },
];
