export interface SerialTask {
  /** Settles with a run that starts after this call. Calls made during a run share the next one. */
  run(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createSerialTask(task: () => Promise<void>): SerialTask {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return {
    run() {
      if (queuedRun === null) {
        queuedRun = lastRun.then(() => {
          queuedRun = null;
          return task();
        });
        lastRun = queuedRun.catch(() => undefined);
      }
      return queuedRun;
    },
    waitUntilIdle: () => lastRun,
  };
}
