import type { Endpoint, InputOf, ResponseOf } from '@lab/core/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../features/access/actor';
import type { Deps } from '../infra/deps';

export interface FileAnswer {
  /** ASCII only: it goes into a header. */
  filename: string;
  content: Buffer | string;
  /** In place of the type in the contract. */
  type?: string;
}

type Call<E extends Endpoint> = InputOf<E> & {
  actor: E['access'] extends 'public' | 'lab-system' ? null : Actor;
  upload: E extends { upload: string } ? Buffer : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = E extends { file: string } ? FileAnswer : ResponseOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(deps: Deps, call: never): unknown;
}

/** Binds a contract to its operation. One that sends the answer itself returns `reply`. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (deps: Deps, call: Call<E>) => Answer<E> | Promise<Answer<E> | FastifyReply>,
): Route {
  return { endpoint, handle };
}
