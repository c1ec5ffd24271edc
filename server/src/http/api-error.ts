import { ExplainedError } from '../infra/explained-error';

/** A refusal that the caller may read. `details` join `{error, message}` in the answer. */
export class ApiError extends ExplainedError {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const notFound = (): ApiError => new ApiError(404, 'not_found', 'Not found');
