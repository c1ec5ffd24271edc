// The entry of a worker thread: each export is a task for `deps.workers.run`.
export * from './features/results/worker-tasks';
