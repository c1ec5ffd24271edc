import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

// In a process of its own, since Jest 29 can't load PDF.js.
const script = path.join(__dirname, 'pdf-text-script.js');

/** The text of each page of a PDF, with every run of white space as one space. */
export async function pdfPages(pdf) {
  const running = promisify(execFile)(process.execPath, [script]);
  running.child.stdin.end(pdf);
  return JSON.parse((await running).stdout).map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (pdf) => (await pdfPages(pdf)).join(' ');
