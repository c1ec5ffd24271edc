/** A failure that whoever runs a command can mend: its message is printed, with no stack. */
export class ExplainedError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof ExplainedError ? error.message : error);
  process.exit(1);
}
