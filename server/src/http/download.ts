import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Endpoint, ResponseOf } from '@lab/core/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

/** A large answer that many phones fetch, serialised and compressed once. */
export interface Download {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
}

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export const etagOf = (content: Buffer | string): string =>
  `W/"${createHash('sha1').update(content).digest('base64url')}"`;

/** Sets the answer's ETag, and tells whether the caller already holds that version. */
export function isUnchanged({ request, reply }: Exchange, etag: string): boolean {
  reply.header('etag', etag);
  return request.headers['if-none-match']?.includes(etag) ?? false;
}

export async function prepareDownload<E extends Endpoint & { response: z.ZodType }>(
  { response }: E,
  answer: ResponseOf<E>,
): Promise<Download> {
  const json = Buffer.from(JSON.stringify(response.parse(answer)));
  return { etag: etagOf(json), json, gzipped: await promisify(gzip)(json) };
}

export function sendDownload(exchange: Exchange, { etag, json, gzipped }: Download): FastifyReply {
  const { request, reply } = exchange;
  if (isUnchanged(exchange, etag)) return reply.code(304).send();
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(json);
}
