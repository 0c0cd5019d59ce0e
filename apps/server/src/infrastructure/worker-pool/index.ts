export * from './worker-pools';
export * from './worker-task';
