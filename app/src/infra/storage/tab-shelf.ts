import type { Shelf } from './store';

// A tab may hold as little as 2.5 million characters. A long history must leave room for the cart.
const MAX_LENGTH = 2_000_000;
const MAX_PLAIN_LENGTH = 1_000_000;
const ZIPPED = 'gzip:';

async function zip(text: string): Promise<string> {
  const stream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  const bytes = new Uint8Array(await new Response(stream).arrayBuffer());
  return ZIPPED + Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function unzip(kept: string): Promise<string> {
  const bytes = new Uint8Array(kept.length - ZIPPED.length).map((_, index) =>
    kept.charCodeAt(ZIPPED.length + index),
  );
  return new Response(
    new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip')),
  ).text();
}

/** A browser may be shared, so what is personal lasts only as long as the tab. */
export const tabShelf = (prefix: string): Shelf => ({
  get(key) {
    const kept = sessionStorage.getItem(prefix + key);
    return kept?.startsWith(ZIPPED) ? unzip(kept) : kept;
  },
  async set(key, text) {
    // A reload during the zipping must not bring the older value back.
    sessionStorage.removeItem(prefix + key);
    const kept = text.length > MAX_PLAIN_LENGTH ? await zip(text) : text;
    if (kept.length > MAX_LENGTH) throw new RangeError('Too large for the tab');
    sessionStorage.setItem(prefix + key, kept);
  },
  remove: (key) => sessionStorage.removeItem(prefix + key),
  clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(prefix)) sessionStorage.removeItem(key);
    }
  },
});
