import type { Endpoint } from '@lab/core/api/endpoint';
import { errorBody } from '@lab/core/api/fields';
import { ApiError } from './api-error';
import { noteAnswer, noteSilence } from './connection';

const TIMEOUT_MS = 10_000;
// Once the server has answered, megabytes may take a while on a slow network.
const LARGE_BODY_TIMEOUT_MS = 120_000;

export interface Outgoing {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface Reader<Answer> {
  read: (response: Response) => Promise<Answer>;
  large?: boolean;
}

const given = (fields: Outgoing['query'] = {}): [string, string][] =>
  Object.entries(fields).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]]));

function addressOf(path: string, { params = {}, query }: Outgoing): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(given(query)).toString();
  return search ? `${filled}?${search}` : filled;
}

/** One HTTP exchange. Every failure is an `ApiError`. */
export async function sendRequest<Answer>(
  server: string,
  { method, path }: Endpoint,
  request: Outgoing,
  { read, large }: Reader<Answer>,
): Promise<Answer> {
  // iOS may label a POST with no type as a form, which the server refuses.
  const fields = request.body ?? (method === 'POST' ? {} : undefined);
  const body = fields === undefined ? undefined : JSON.stringify(fields);
  const deadline = new AbortController();
  let timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(server + addressOf(path, request), {
      method,
      headers: given({ ...request.headers, 'content-type': body && 'application/json' }),
      body,
      signal: deadline.signal,
    });
    if (response.status >= 400) {
      // A proxy's error page fails to parse, and so counts as no answer from our server.
      const { error, ...details } = errorBody.parse(await response.json());
      noteAnswer();
      throw new ApiError(response.status, error, details);
    }
    if (large) {
      clearTimeout(timer);
      timer = setTimeout(() => deadline.abort(), LARGE_BODY_TIMEOUT_MS);
    }
    const answer = await read(response);
    noteAnswer();
    return answer;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    noteSilence();
    throw new ApiError(0, deadline.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}
