// A worker thread does not inherit the TypeScript loader of the main one.
import { register } from 'tsx/esm/api';

register();

export const { renderReportPdf } = await import('@lab/server/worker');
