import { eq } from 'drizzle-orm';
import { runImageDescription } from '../../analysis/image-recognition';
import type { Dependencies } from '../../infrastructure/dependencies';
import { getListingImage } from '../market-index';
import { downloadImage } from '../media/image-download';
import { normalizeImage, WEB_FORMATS } from '../media/image-normalization';
import { saveIndexedImage } from './image-index';
import { indexedImages } from './tables';

/** Keeps a description of the listing's image and not the image itself. */
export async function indexListingImage(
  dependencies: Dependencies,
  { listingId }: { listingId: string },
): Promise<void> {
  const { database, httpClient, workerPools } = dependencies;
  const listing = await getListingImage(database, listingId);
  const isOfListing = eq(indexedImages.listingId, listingId);
  const [indexed] = await database
    .select({ imageUrl: indexedImages.imageUrl })
    .from(indexedImages)
    .where(isOfListing);
  if (listing === null || indexed?.imageUrl === listing.imageUrl) return;

  const variants = await downloadImage(httpClient, listing, (bytes) =>
    normalizeImage(workerPools, bytes, WEB_FORMATS),
  );
  if (variants === null) {
    await database.delete(indexedImages).where(isOfListing);
    return;
  }
  const description = await runImageDescription(workerPools, variants.full);
  await saveIndexedImage(database, { listingId, imageUrl: listing.imageUrl }, description);
}
