import type { z } from 'zod';

/** Who may call an endpoint. `lab-system` holds a feed key instead of a session. */
export type Access = 'public' | 'signed-in' | 'patient' | 'operator' | 'lab-system';

/** One HTTP call. The server's validation, the app's types and the OpenAPI page come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is taken as bytes, whichever type the caller declares. */
  upload?: string;
  /** The JSON answer. With neither this nor `file`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  file?: string;
}

export const endpoint = <const E extends Endpoint>(contract: E): E => contract;

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler gets, after validation. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
