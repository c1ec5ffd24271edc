import { see, tap } from './browser';
import { eventually } from './eventually';

export const WIDE_WINDOW = { width: 1440, height: 900 };

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const shows = (page, name, value) =>
  eventually(async () => expect(await field(page, name).inputValue()).toBe(value));

/** Reviews and publishes what is typed. A change to a published value needs a `reason`. */
export async function publishOnScreen(page, { kind, reason } = {}) {
  await tap(page, 'Review, then publish');
  if (kind) await tap(page, new RegExp(`^${kind}`), 'radio');
  if (reason) await field(page, /^Reason for/).fill(reason);
  await tap(page, 'Publish');
  await see(page, /\d+ of \d+ filled in/);
}
