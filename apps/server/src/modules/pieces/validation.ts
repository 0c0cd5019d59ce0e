import { and, arrayOverlaps, eq } from 'drizzle-orm';
import { createFieldError } from '../../http/api-error';
import { assertPhotoKeysUsable } from '../media/queries';
import { getCalendarDateInTimeZone } from '../users/time-zones';
import type { UserWrite } from '../users/user-write';
import { pieces } from './tables';

export function getOwnerToday({ now, user }: UserWrite): string {
  return getCalendarDateInTimeZone(now, user.timeZone);
}

export function assertValidPurchaseDate(
  purchaseDate: string | null,
  { today, saleDate }: { today: string; saleDate?: string },
): void {
  if (purchaseDate === null) return;
  if (purchaseDate > today) {
    throw createFieldError('purchaseDate', "The purchase date can't be in the future.");
  }
  if (saleDate !== undefined && purchaseDate > saleDate) {
    throw createFieldError('purchaseDate', "The purchase date can't be after the sale.");
  }
}

export function assertValidSaleDate(
  saleDate: string,
  { today, purchaseDate }: { today: string; purchaseDate: string | null },
): void {
  if (saleDate > today) throw createFieldError('saleDate', "The sale date can't be in the future.");
  if (purchaseDate !== null && saleDate < purchaseDate) {
    throw createFieldError('saleDate', "The sale date can't be before the purchase.");
  }
}

/** Another user's photo is allowed only if the writer received it with a saved copy. */
export async function assertPhotosAllowed(write: UserWrite, photoKeys: string[]): Promise<void> {
  if (photoKeys.length === 0) return;
  const { transaction, user } = write;
  const savedCopies = await transaction
    .select({ savedPhotoKey: pieces.savedPhotoKey })
    .from(pieces)
    .where(and(eq(pieces.ownerId, user.id), arrayOverlaps(pieces.photoKeys, photoKeys)));
  const savedPhotoKeys = new Set(savedCopies.map((copy) => copy.savedPhotoKey));
  const otherPhotoKeys = photoKeys.filter((photoKey) => !savedPhotoKeys.has(photoKey));
  await assertPhotoKeysUsable(transaction, user.id, otherPhotoKeys);
}
