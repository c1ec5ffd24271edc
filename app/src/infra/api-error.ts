/** A refusal by the server or, with status 0, no answer at all: `offline` or `timeout`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    /** The answer's other fields, its English `message` among them. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

export const errorCode = (error: unknown): string | undefined =>
  error instanceof ApiError ? error.code : undefined;
