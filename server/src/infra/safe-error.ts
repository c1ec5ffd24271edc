export interface SafeError {
  type: string;
  /** A PostgreSQL, SMTP or system code, such as 23505 or ECONNRESET. */
  code?: string;
  frames: string[];
}

/** What may be logged of an error. Messages quote values and addresses, so they stay out. */
export function safeError(error: unknown): SafeError {
  const { name, message, code, stack } = Object(error) as Record<string, unknown>;
  const trace = typeof stack === 'string' ? stack.replace(String(message), '') : '';
  return {
    type: typeof name === 'string' && /^\w+$/.test(name) ? name : 'Error',
    code: typeof code === 'string' && /^([A-Z_]+|[\dA-Z]{5})$/.test(code) ? code : undefined,
    frames: trace.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) ?? [],
  };
}
