import { resolveWorkerUrl, type WorkerTask } from '../../infrastructure/worker-pool';
import type extractListing from './page-extraction.worker';

export const pageExtractionTask: WorkerTask<typeof extractListing> = {
  workerUrl: resolveWorkerUrl('page-extraction', import.meta.url),
  timeoutMs: 20_000,
  maxThreadCount: 2,
  maxQueueLength: 32,
};
