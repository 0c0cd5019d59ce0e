import type { Piece, User } from '@worthrobe/contract';
import { addDays, getMinorUnitDigitCount } from '@worthrobe/valuation';
import { getFirstRow } from '../../src/infrastructure/database';
import type { Dependencies } from '../../src/infrastructure/dependencies';
import { findOrCreateAccount } from '../../src/modules/auth/accounts';
import { listClosets } from '../../src/modules/closets/queries';
import { createCloset, updateCloset } from '../../src/modules/closets/service';
import { storeImage } from '../../src/modules/media/service';
import { createPiece } from '../../src/modules/pieces/creation';
import { saveSale } from '../../src/modules/pieces/sales';
import { runUserWrite, type UserWrite } from '../../src/modules/users/user-write';
import type { SampleCollection, SamplePiece } from './collections';
import { renderProductPhoto } from './photos';
import { SAMPLE_PRODUCTS, type ProductKey } from './products';

export interface SeededCollection {
  user: User;
  pieces: (Piece & { productKey: ProductKey })[];
}

async function seedPiece(
  write: UserWrite,
  { productKey, ageDays, paid, currency = 'USD', notes = '', isWishlist, sale }: SamplePiece,
  { closetId, photoKey, today }: { closetId: string; photoKey: string; today: string },
): Promise<Piece> {
  const { name, brand, colorway, styleCode, category, size, condition } =
    SAMPLE_PRODUCTS[productKey];
  const date = addDays(today, -ageDays);
  const piece = await createPiece(
    { ...write, now: new Date(date) },
    {
      ...{ closetId, name, brand, colorway, styleCode, category, size, condition, currency, notes },
      list: isWishlist ? 'wishlist' : 'owned',
      purchasePriceCents: paid === null ? null : paid * 10 ** getMinorUnitDigitCount(currency),
      purchaseDate: paid === null ? null : date,
      photoKeys: [photoKey],
    },
  );
  if (!sale) return piece;
  return saveSale(write, piece.id, {
    salePriceCents: sale.price * 100,
    feesCents: sale.fees * 100,
    currency: 'USD',
    saleDate: addDays(today, -sale.ageDays),
    netUsdOverrideCents: null,
  });
}

export async function seedCollection(
  dependencies: Dependencies,
  { account, closets }: SampleCollection,
  today: string,
): Promise<SeededCollection> {
  const user = await findOrCreateAccount(dependencies, account);
  const pieces: SeededCollection['pieces'] = [];

  for (const [closetIndex, { pieces: samplePieces, ...settings }] of closets.entries()) {
    const { id: closetId } = await runUserWrite(dependencies, user.id, async (write) => {
      const closet =
        closetIndex === 0
          ? getFirstRow(await listClosets(write.transaction, user.id))
          : await createCloset(write, { name: settings.name });
      return updateCloset(write, closet.id, settings);
    });
    for (const samplePiece of samplePieces) {
      const { productKey } = samplePiece;
      const photoKey = await storeImage(
        dependencies,
        user.id,
        await renderProductPhoto(productKey),
      );
      const piece = await runUserWrite(dependencies, user.id, (write) =>
        seedPiece(write, samplePiece, { closetId, photoKey, today }),
      );
      pieces.push({ ...piece, productKey });
    }
  }
  return { user, pieces };
}
