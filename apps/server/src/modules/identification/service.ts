import { setTimeout as sleep } from 'node:timers/promises';
import type { Identification } from '@worthrobe/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import type { Executor } from '../../infrastructure/database';
import type { Dependencies } from '../../infrastructure/dependencies';
import { analyzePhotoJob, enqueuePhotoJob } from '../media/jobs';
import { photos } from '../media/tables';
import { combineAnalyses } from './candidates';
import { type PhotoAnalysis, photoAnalyses } from './tables';

/** A request waits about 2 s, well within the app's timeout, and then reports its progress. */
const MAX_POLL_COUNT = 13;
const POLL_INTERVAL_MS = 150;
const WAITING_USER_PRIORITY = -1;

interface AnalysisState {
  photoKey: string;
  leaseExpiresAt: Date | null;
  analysis: PhotoAnalysis | null;
}

/** In the order of `photoKeys`. */
async function getAnalysisStates(
  executor: Executor,
  ownerId: string,
  photoKeys: readonly string[],
): Promise<AnalysisState[]> {
  const { leaseExpiresAt, analysis } = photoAnalyses;
  const rows = await executor
    .select({ photoKey: photos.key, leaseExpiresAt, analysis })
    .from(photos)
    .leftJoin(photoAnalyses, eq(photoAnalyses.photoKey, photos.key))
    .where(and(eq(photos.ownerId, ownerId), inArray(photos.key, [...photoKeys])));
  return [...new Set(photoKeys)].map((photoKey) => {
    const row = rows.find((candidate) => candidate.photoKey === photoKey);
    if (row === undefined) throw new ApiError('not_found', `photoKey ${photoKey} was not found`);
    return row;
  });
}

/** Moves waiting analyses to the front of the queue, and restarts those whose process died. */
async function prioritizeAnalyses(
  { database, clock }: Dependencies,
  ownerId: string,
  states: readonly AnalysisState[],
): Promise<void> {
  for (const { photoKey, leaseExpiresAt, analysis } of states) {
    if (analysis !== null || (leaseExpiresAt !== null && leaseExpiresAt > clock.now())) continue;
    await enqueuePhotoJob(database, analyzePhotoJob, { ownerId, photoKey }, WAITING_USER_PRIORITY);
  }
}

export async function identifyPhotos(
  dependencies: Dependencies,
  ownerId: string,
  photoKeys: readonly string[],
): Promise<Identification> {
  const { database } = dependencies;
  let states = await getAnalysisStates(database, ownerId, photoKeys);
  await prioritizeAnalyses(dependencies, ownerId, states);

  const isComplete = (): boolean => states.every(({ analysis }) => analysis !== null);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && !isComplete(); pollCount += 1) {
    await sleep(POLL_INTERVAL_MS);
    states = await getAnalysisStates(database, ownerId, photoKeys);
  }

  const analyses = states.flatMap(({ analysis }) => analysis ?? []);
  return {
    status: isComplete() ? 'complete' : 'analyzing',
    analyzedPhotoCount: analyses.length,
    ...(await combineAnalyses({ executor: database, ownerId }, isComplete() ? analyses : [])),
  };
}
