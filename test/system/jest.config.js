import { nodeProject } from '../support/node-project.js';

export default {
  globalSetup: '../support/begin-run.js',
  globalTeardown: '../support/end-run.js',
  testTimeout: 1_200_000,
  maxWorkers: 2,
  projects: [nodeProject('system', ['test/system/**/*.test.ts'])],
};
