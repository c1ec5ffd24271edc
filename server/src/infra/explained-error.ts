/** A failure that whoever runs a command can mend: its message is printed, with no stack. */
export class ExplainedError extends Error {}

function explanationOf(error: unknown): string | undefined {
  if (error instanceof ExplainedError) return error.message;
  const { code, port } = Object(error) as { code?: string; port?: number };
  if (code !== 'EADDRINUSE') return undefined;
  return `Port ${port} is in use. Stop what listens there, or set another PORT, MLLP_PORT or METRICS_PORT.`;
}

export function exitWith(error: unknown): never {
  console.error(explanationOf(error) ?? error);
  process.exit(1);
}
