import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Deps } from '../infra/deps';
import { WorkersBusyError } from '../infra/workers';
import { ApiError, notFound } from './api-error';

const MAX_LISTED_FIELDS = 10;

function explain(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    // An id of the wrong shape names nothing.
    if (error.validationContext === 'params') return notFound();
    const problems = error.validation
      .slice(0, MAX_LISTED_FIELDS)
      .map(({ instancePath, message }) => {
        const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return `${field}: ${message}`;
      });
    return new ApiError(400, 'invalid_input', problems.join('; '));
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'The request is too large');
  if (error.statusCode === 415) {
    return new ApiError(400, 'invalid_input', 'Send JSON, with Content-Type: application/json');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(400, 'invalid_input', error.message);
  }
  if ((error as Error) instanceof WorkersBusyError) {
    return new ApiError(429, 'busy', 'The server is busy. Try again', { retryAfterSeconds: 5 });
  }
}

export function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  const { status, code, message, details } = error;
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply
    .code(status)
    .type('application/json')
    .send({ ...details, error: code, message });
}

/** Gives every failure the form `{error, message}`. */
export function answerErrors(app: FastifyInstance, deps: Deps): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const known = explain(error);
    if (!known) deps.reportError(error, request.actor?.id);
    return sendError(reply, known ?? new ApiError(500, 'server_error', 'Something went wrong'));
  });
  app.setNotFoundHandler((_request, reply) => sendError(reply, notFound()));
}
