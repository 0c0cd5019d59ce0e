import { addPieces, LUXURY, STREETWEAR } from '../sample-closets';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'pieces',
    prepare: (context) =>
      addPieces(context, context.getAccount(), [
        ...STREETWEAR,
        ...LUXURY,
        { name: 'Gold signet', category: 'jewelry', purchasePriceCents: 64_000, salePrices: [] },
      ]),
    async run({ pressButton, capture }) {
      await pressButton(/pieces valued/);
      await capture('attention');
    },
  },
  {
    name: 'empty',
    prepare: (context) => addPieces(context, context.getAccount(), STREETWEAR.slice(1)),
    async run({ pressButton, capture }) {
      await pressButton(/^Total estimate/);
      await capture('attention-empty');
    },
  },
];
