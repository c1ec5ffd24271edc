// The entry of a worker thread: each export is a task for `deps.workers.run`.
export { renderReportPdf } from './features/results/pdf/render-report';
