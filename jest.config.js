import { availableParallelism } from 'node:os';
import { nodeProject } from './test/support/node-project.js';
import { phoneProjects } from './test/support/phone-projects.js';

export default {
  testTimeout: 120_000,
  // More files at once would use up PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // Jest gives a worker 500 ms to exit, and freeing the heap that phone tests leave can take longer.
  workerIdleMemoryLimit: '300MB',
  globalSetup: './test/support/begin-run.js',
  globalTeardown: './test/support/end-run.js',
  projects: [
    nodeProject('unit', ['{core,server,app,dev}/**/*.test.ts']),
    nodeProject('api', ['test/api/**/*.test.ts']),
    nodeProject('e2e', ['test/e2e/**/*.test.ts']),
    ...phoneProjects,
  ],
};
