/** Gives a stored value the shape of the next format. */
type Upgrade = (value: unknown, key: string) => unknown;

/**
 * What one release stored, every later one must open whole, with no network. So a release that
 * changes a stored shape appends a step here: the first leads from format 1 to 2, and so on.
 */
const UPGRADES: readonly Upgrade[] = [];

export const FORMAT = UPGRADES.length + 1;

/** Each value carries its own format, so a kill can't leave a store half upgraded. */
export const pack = (value: unknown): string => `${FORMAT}:${JSON.stringify(value)}`;

/** Undefined for what a later release wrote, which a browser meets after a rollback. */
export function unpack(text: string, key: string, upgrades = UPGRADES): unknown {
  const [label = '', format = 1] = /^(\d+):/.exec(text) ?? [];
  const stepsTaken = Number(format) - 1;
  if (stepsTaken > upgrades.length) return undefined;
  return upgrades
    .slice(stepsTaken)
    .reduce<unknown>((value, step) => step(value, key), JSON.parse(text.slice(label.length)));
}
