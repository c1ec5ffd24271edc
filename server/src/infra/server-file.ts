import { createRequire } from 'node:module';
import path from 'node:path';

const root = path.dirname(createRequire(import.meta.url).resolve('@lab/server/package.json'));

/** A path under server/, the same from the source and from the production bundle. */
export const serverFile = (...segments: string[]): string => path.join(root, ...segments);
