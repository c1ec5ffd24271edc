import type { Part } from './message';
import { releasesValue } from './row-status';

/** A susceptibility panel points at its isolate by sub-id. A patient needs the microbe's name. */
export function nameIsolates({ requests }: Part): void {
  for (const [index, { parent }] of requests.entries()) {
    if (parent.text || !parent.subId) continue;
    const [isolate, ...others] = requests
      .slice(0, index)
      .filter(({ filler }) => !parent.filler || filler === parent.filler)
      .flatMap(({ rows }) => rows)
      .filter(({ code, subId }) => code === parent.code && subId === parent.subId);
    if (others.length === 0 && isolate?.value?.kind === 'text' && releasesValue(isolate)) {
      parent.text = isolate.value.text;
    }
  }
}
