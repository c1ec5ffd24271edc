import escape from 'escape-html';
import type { Inbox } from './inbox';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  table { width: 100%; border-collapse: collapse }
  td { padding: .5rem 1rem .5rem 0; border-top: 1px solid #8884; overflow-wrap: anywhere }
  b { font-size: 1.25rem; letter-spacing: .1em }`;

function section(title: string, rows: string[][]): string {
  const newestFirst = rows.map((cells) => `<tr><td>${cells.join('<td>')}`).reverse();
  const body = rows.length > 0 ? `<table>${newestFirst.join('')}</table>` : '<p>None yet.</p>';
  return `<h2>${title}</h2>${body}`;
}

export function inboxPage({ codes, pushes, mails }: Inbox): string {
  const codeRows = codes.map(({ phone, code }) => [escape(phone), `<b>${escape(code)}</b>`]);
  const pushRows = pushes.map(({ to, title, body }) => [to, title, body].map(escape));
  const mailRows = mails.map(({ to, subject, attachments }, index) => [
    escape(to),
    escape(subject),
    `<a href="/dev/inbox/mails/${index}">${escape(attachments?.[0]?.filename ?? '')}</a>`,
  ]);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Dev inbox</title>
    <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="3">
    <style>${STYLE}</style><h1>Dev inbox</h1><p>What would have been sent, newest first.</p>
    ${section('Sign-in codes', codeRows)}${section('Pushes', pushRows)}${section('Mail', mailRows)}`;
}
