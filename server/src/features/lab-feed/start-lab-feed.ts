import type { Deps } from '../../infra/deps';
import { repeat } from '../../infra/repeat';
import { measureWaiting } from './metrics';
import { listenForMllp } from './mllp/listen';
import { finishPending } from './process-message';

interface LabFeed {
  mllpPort: number | undefined;
  stop(this: void): Promise<void>;
}

export async function startLabFeed(deps: Deps): Promise<LabFeed> {
  const { MLLP_PORT } = deps.settings;
  const listener = MLLP_PORT === undefined ? undefined : await listenForMllp(deps, MLLP_PORT);
  measureWaiting(deps);
  const stopFinishing = repeat(5000, () => finishPending(deps), deps.reportError);
  return {
    mllpPort: listener?.port,
    async stop() {
      await Promise.all([listener?.stop(), stopFinishing()]);
    },
  };
}
