// A worker thread does not inherit the TypeScript loader of the main one.
import { register } from 'tsx/esm/api';

register();

export default await import('@lab/server/worker');
