type InTurn = <Outcome>(
  step: () => Promise<Outcome> | Outcome,
  onFailure: Outcome,
) => Promise<Outcome>;

/** Runs steps one at a time, so that a write that began before a wipe can't land after it. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (step, onFailure) => {
    const outcome = last.then(step).catch(() => onFailure);
    last = outcome;
    return outcome;
  };
}
