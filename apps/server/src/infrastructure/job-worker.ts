import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { createWorkerLogger } from './database';
import type { Dependencies } from './dependencies';
import type { JobHandler } from './job-queue';

function createTask(dependencies: Dependencies, handler: JobHandler): Task {
  return async (payload, { job }) => {
    const isComplete = await handler.run(dependencies, payload).then(
      () => true,
      (error: unknown) => {
        dependencies.logger.error({ error, jobName: handler.jobName, jobId: job.id }, 'Job failed');
        return false;
      },
    );
    // The queue stores and logs what a task throws, and the original can quote personal data.
    if (!isComplete) throw new Error(`Job ${job.id} failed; the log has the cause`);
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

export function startJobWorker(
  dependencies: Dependencies,
  handlers: readonly JobHandler[],
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ jobName, schedule }) =>
    schedule === undefined ? [] : { task: jobName, match: schedule, options: { maxAttempts: 3 } },
  );
  return run({
    ...createRunnerOptions(dependencies, handlers),
    concurrency: dependencies.config.JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
