import config from '../../jest.config.js';
import { nodeProject } from '../support/node-project.js';

export default {
  ...config,
  rootDir: '../..',
  testTimeout: 1_200_000,
  maxWorkers: 2,
  projects: [nodeProject('system', ['test/system/**/*.test.ts'])],
};
