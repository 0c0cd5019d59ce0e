import { threadId } from 'node:worker_threads';

export default function handleTask(task: 'return' | 'block'): number {
  if (task === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return threadId;
}
