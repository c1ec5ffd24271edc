import type { Monitor } from '@lab/app/src/infra/monitor';

export const consoleMonitor: Monitor = {
  setUser: () => undefined,
  reportCrash: (error) => console.error(error),
  reportFailedCall: ({ method, path }, status) => console.error(`${method} ${path}: ${status}`),
};
