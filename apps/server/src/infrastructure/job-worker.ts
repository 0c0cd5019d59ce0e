import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { createWorkerLogger } from './database';
import type { Dependencies } from './dependencies';
import type { JobHandler } from './job-queue';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockJobsOfDeadWorkers } from './job-recovery';

const RETRY_DELAY_MS = 1000;

export interface JobWorker {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

async function waitForDatabase({ database }: Dependencies, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await database.$client.query('select 1');
      return;
    } catch {
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

function createTask(dependencies: Dependencies, handler: JobHandler): Task {
  return async (payload, { job, abortSignal }) => {
    const isComplete = await handler.run(dependencies, payload).then(
      () => true,
      (error: unknown) => {
        dependencies.logger.error({ error, jobName: handler.jobName, jobId: job.id }, 'Job failed');
        return false;
      },
    );
    if (isComplete) return;

    // A failure that the queue cannot record would end the runner.
    await waitForDatabase(dependencies, abortSignal);
    // The queue stores and logs what a task throws, and the original can quote personal data.
    throw new Error(`Job ${job.id} failed; the log has the cause`);
  };
}

export function createRunnerOptions(
  dependencies: Dependencies,
  handlers: readonly JobHandler[],
): RunnerOptions {
  return {
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.jobName, createTask(dependencies, handler)]),
    ),
  };
}

/** Reports `workerId` as alive and recovers the jobs of dead workers, until `signal` aborts. */
async function runHeartbeatLoop(
  { database, logger }: Dependencies,
  workerId: string,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await recordHeartbeat(database, workerId);
      await unlockJobsOfDeadWorkers(database);
    } catch (error) {
      logger.warn({ error }, 'Job worker heartbeat failed');
    }
    await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** The queue locks jobs in the name of its worker pool, so each pool has a heartbeat. */
function createHeartbeatEvents(dependencies: Dependencies): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  return events.on('pool:create', ({ workerPool }) => {
    const endController = new AbortController();
    const endHeartbeat = (): void => endController.abort();
    void workerPool.promise.then(endHeartbeat, endHeartbeat);
    void runHeartbeatLoop(dependencies, workerPool.id, endController.signal);
  });
}

function startRunner(dependencies: Dependencies, handlers: readonly JobHandler[]): Promise<Runner> {
  const cronItems = handlers.flatMap(({ jobName, schedule }) =>
    schedule === undefined ? [] : { task: jobName, match: schedule, options: { maxAttempts: 3 } },
  );
  return run({
    ...createRunnerOptions(dependencies, handlers),
    concurrency: dependencies.config.JOB_CONCURRENCY,
    events: createHeartbeatEvents(dependencies),
    parsedCronItems: parseCronItems(cronItems),
    // With batching, a result that cannot be recorded ends the runner; without, the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Starts a new runner whenever one ends, as it can when it loses the database. */
export async function startJobWorker(
  dependencies: Dependencies,
  handlers: readonly JobHandler[],
): Promise<JobWorker> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');
  const logFailure = (error: unknown): null => {
    dependencies.logger.error({ error }, 'Job runner failed');
    return null;
  };

  async function superviseRunners(firstRunner: Runner): Promise<void> {
    let runner: Runner | null = firstRunner;
    for (;;) {
      await Promise.race([runner?.promise.catch(logFailure), stopRequest]);
      if (signal.aborted) break;

      await setTimeout(RETRY_DELAY_MS);
      runner = await startRunner(dependencies, handlers).catch(logFailure);
    }
    await runner?.stop().catch(logFailure);
  }

  const supervision = superviseRunners(await startRunner(dependencies, handlers));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
