import { eq } from 'drizzle-orm';
import { runImageDescription } from '../../analysis/image-recognition';
import type { Dependencies } from '../../infrastructure/dependencies';
import { getListingImage } from '../market-index';
import { downloadImage } from '../media/image-download';
import { saveIndexedImage } from './image-index';
import { indexedImages } from './tables';

/** Keeps a description of the listing's image and not the image itself. */
export async function indexListingImage(
  dependencies: Dependencies,
  { listingId }: { listingId: string },
): Promise<void> {
  const { database, workerPools } = dependencies;
  const listing = await getListingImage(database, listingId);
  const isOfListing = eq(indexedImages.listingId, listingId);
  const [indexed] = await database
    .select({ imageUrl: indexedImages.imageUrl })
    .from(indexedImages)
    .where(isOfListing);
  if (listing === null || indexed?.imageUrl === listing.imageUrl) return;

  const variants = await downloadImage(dependencies, listing.imageUrl);
  if (variants === null) {
    await database.delete(indexedImages).where(isOfListing);
    return;
  }
  const description = await runImageDescription(workerPools, variants.full);
  await saveIndexedImage(database, { listingId, imageUrl: listing.imageUrl }, description);
}
