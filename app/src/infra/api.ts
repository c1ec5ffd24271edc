import type { Endpoint, RequestOf, ResponseOf } from '@lab/core/api/endpoint';
import { ApiError } from './api-error';
import type { Monitor } from './monitor';
import { sendRequest, type Outgoing, type Reader } from './send-request';
import { endSession, session } from './session';
import type { DownloadedFile } from './storage/downloaded-file';

/** A request whose parts may be left out where all their fields are optional. */
type Request<E extends Endpoint, R = RequestOf<E>> = Partial<R> & {
  [Part in keyof R as object extends R[Part] ? never : Part]: R[Part];
};
type RequestArgument<E extends Endpoint> =
  object extends Request<E> ? [request?: Request<E>] : [request: Request<E>];

export interface Tagged<Data> {
  etag: string | null;
  data: Data;
}

export interface Api {
  url: string;
  call: <E extends Endpoint>(endpoint: E, ...request: RequestArgument<E>) => Promise<ResponseOf<E>>;
  /** Gives back `known` itself if the server says that it is still current. */
  ifChanged: <E extends Endpoint>(
    known: Tagged<ResponseOf<E>> | undefined,
    endpoint: E,
    ...request: RequestArgument<E>
  ) => Promise<Tagged<ResponseOf<E>>>;
  download: <E extends Endpoint>(
    endpoint: E,
    ...request: RequestArgument<E>
  ) => Promise<DownloadedFile>;
}

async function readJson<Data>(response: Response): Promise<Data> {
  return (response.status === 204 ? undefined : await response.json()) as Data;
}

async function readFile(response: Response): Promise<DownloadedFile> {
  const disposition = response.headers.get('content-disposition') ?? '';
  return {
    name: /filename="([^"/\\]+)"/.exec(disposition)?.[1] ?? 'download',
    type: response.headers.get('content-type') ?? 'application/octet-stream',
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** The server's endpoints, typed by their contracts and called as the signed-in user. */
export function createApi(url: string, monitor: Monitor): Api {
  async function send<Answer>(
    endpoint: Endpoint,
    parts: unknown,
    reader: Reader<Answer>,
    moreHeaders?: Outgoing['headers'],
  ): Promise<Answer> {
    const request = (parts ?? {}) as Outgoing;
    const token = endpoint.access === 'public' ? undefined : session.account?.token;
    const headers = {
      ...request.headers,
      ...moreHeaders,
      authorization: token && `Bearer ${token}`,
    };
    try {
      const answer = await sendRequest(url, endpoint, { ...request, headers }, reader);
      // What arrives after a sign-out must not be saved to a device that was just wiped.
      if (token && token !== session.account?.token) throw new ApiError(401, 'unauthorized');
      return answer;
    } catch (error) {
      const { status } = error as ApiError;
      // A late answer to an earlier session must not end the present one.
      if (status === 401 && token && token === session.account?.token) await endSession();
      if (status >= 500) monitor.reportFailedCall(endpoint, status);
      throw error;
    }
  }

  return {
    url,
    call: (endpoint, ...[request]) => send(endpoint, request, { read: readJson<never> }),
    download: (endpoint, ...[request]) => send(endpoint, request, { read: readFile, large: true }),
    ifChanged(known, endpoint, ...[request]) {
      const read = async (response: Response): Promise<NonNullable<typeof known>> =>
        known && response.status === 304
          ? known
          : { etag: response.headers.get('etag'), data: await readJson(response) };
      const headers = { 'if-none-match': known?.etag ?? undefined };
      return send(endpoint, request, { read, large: true }, headers);
    },
  };
}
