import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import {
  type AppearanceDescriptor,
  type ImageDescription,
  isCloseResemblance,
  runDuplicateVerification,
  scoreCopyLikelihood,
  scoreResemblance,
  type Subject,
} from '../../analysis/image-recognition';
import type { Executor } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import type { PhotoJobPayload } from '../media/jobs';
import { type ImageMatches, indexedImages } from './tables';

const MAX_RETRIEVED_IMAGE_COUNT = 200;
const MAX_VERIFIED_IMAGE_COUNT = 6;
const MAX_SIMILAR_LISTING_COUNT = 20;

type ImageSource = PhotoJobPayload | { listingId: string; imageUrl: string };

interface RetrievedImage {
  id: string;
  listingId: string | null;
  wholeDescriptor: AppearanceDescriptor;
  descriptor: AppearanceDescriptor;
}

/** Two screenshots of one app are mostly the same, so copies are judged by the picture inside. */
function getMainSubject({ whole, pictures }: ImageDescription): Subject {
  return pictures[0] ?? whole;
}

export async function saveIndexedImage(
  executor: Executor,
  source: ImageSource,
  description: ImageDescription,
): Promise<void> {
  const main = getMainSubject(description);
  const values = {
    ...source,
    signature: main.signatures[0],
    wholeDescriptor: description.whole.descriptor,
    descriptor: main.descriptor,
    fingerprint: main.fingerprint,
  };
  const target = 'listingId' in source ? indexedImages.listingId : indexedImages.photoKey;
  await executor.insert(indexedImages).values(values).onConflictDoUpdate({ target, set: values });
}

/** One scan over the signatures, which are small enough to compare in SQL. */
function retrieveImages(
  executor: Executor,
  subjects: readonly Subject[],
  condition: SQL | undefined,
): Promise<RetrievedImage[]> {
  const { id, listingId, wholeDescriptor, descriptor, signature } = indexedImages;
  const distances = subjects
    .flatMap(({ signatures }) => signatures)
    .map((querySignature) => sql`bit_count(${signature} # ${querySignature}::varbit)`);
  return executor
    .select({ id, listingId, wholeDescriptor, descriptor })
    .from(indexedImages)
    .where(condition)
    .orderBy(sql`least(${sql.join(distances, sql`, `)})`)
    .limit(MAX_RETRIEVED_IMAGE_COUNT);
}

function selectLikelyCopies(subject: Subject, images: readonly RetrievedImage[]): string[] {
  return images
    .map(({ id, descriptor }) => ({
      id,
      score: scoreCopyLikelihood(subject.descriptor, descriptor),
    }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_VERIFIED_IMAGE_COUNT)
    .map(({ id }) => id);
}

async function findDuplicates(
  { database, workerPools }: Pick<Dependencies, 'database' | 'workerPools'>,
  subjects: readonly Subject[],
  images: readonly RetrievedImage[],
): Promise<{ listingId: string | null; photoKey: string | null }[]> {
  const { id, listingId, photoKey, fingerprint } = indexedImages;
  const shortlists = subjects.map((subject) => ({
    subject,
    ids: selectLikelyCopies(subject, images),
  }));
  const rows = await database
    .select({ id, listingId, photoKey, fingerprint })
    .from(indexedImages)
    .where(
      inArray(
        id,
        shortlists.flatMap(({ ids }) => ids),
      ),
    );

  const pairs = shortlists.flatMap(({ subject, ids }) =>
    rows
      .filter((row) => ids.includes(row.id))
      .map((row) => ({ row, query: subject.fingerprint, reference: row.fingerprint })),
  );
  const results = await runDuplicateVerification(workerPools, pairs);
  return [...new Set(pairs.filter((_, index) => results[index]).map(({ row }) => row))];
}

/** Compares a photo with the images of listings and with the other photos of its owner. */
export async function findImageMatches(
  dependencies: Pick<Dependencies, 'database' | 'workerPools'>,
  { ownerId, photoKey }: PhotoJobPayload,
  description: ImageDescription,
): Promise<ImageMatches> {
  const { database } = dependencies;
  const { whole, pictures } = description;
  const subjects = [whole, ...pictures];
  const isOtherOwnPhoto = and(
    eq(indexedImages.ownerId, ownerId),
    ne(indexedImages.photoKey, photoKey),
  );
  const listingImages = await retrieveImages(database, subjects, isNull(indexedImages.ownerId));
  const ownImages = await retrieveImages(database, subjects, isOtherOwnPhoto);
  const duplicates = [
    ...(await findDuplicates(dependencies, subjects, listingImages)),
    ...(await findDuplicates(dependencies, subjects, ownImages)),
  ];

  const views = [whole.descriptor, whole.mirroredDescriptor];
  return {
    colors: getMainSubject(description).colors,
    duplicateListingIds: duplicates.flatMap((duplicate) => duplicate.listingId ?? []),
    duplicatePhotoKeys: duplicates.flatMap((duplicate) => duplicate.photoKey ?? []),
    similarListings: listingImages
      .flatMap(({ listingId, wholeDescriptor }) =>
        listingId === null
          ? []
          : {
              listingId,
              score: scoreResemblance(views, wholeDescriptor),
              isClose: isCloseResemblance(views, wholeDescriptor),
            },
      )
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_SIMILAR_LISTING_COUNT),
  };
}
