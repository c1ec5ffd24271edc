import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// In a process of its own, since Jest 29 can't load PDF.js.
const EXTRACT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));`;

/** The text of each page of a PDF, with every run of white space as one space. */
export async function pdfPages(pdf) {
  const running = promisify(execFile)(process.execPath, ['--input-type=module', '-e', EXTRACT]);
  running.child.stdin.end(pdf);
  return JSON.parse((await running).stdout).map((page) => page.replace(/\s+/g, ' '));
}

export const pdfText = async (pdf) => (await pdfPages(pdf)).join(' ');
