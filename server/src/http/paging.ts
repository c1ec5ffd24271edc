import type { Page, PageQuery } from '@lab/core/api/fields';
import { z } from 'zod';
import { ApiError } from './api-error';

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalid_cursor', 'cursor: pass back the "next" of an earlier page');
  }
}

const offset = z.int().min(0);

/** A page of a list that is held in memory. */
export function slicePage<Item>(all: readonly Item[], { cursor, limit }: PageQuery): Page<Item> {
  const start = cursor ? readCursor(cursor, offset) : 0;
  const end = start + limit;
  return { items: all.slice(start, end), next: end < all.length ? writeCursor(end) : null };
}
