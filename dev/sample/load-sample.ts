import type { Services } from '@lab/server/infra/deps';

export async function loadSample(
  _services: Services,
  _announce?: (line: string) => void,
): Promise<void> {}
