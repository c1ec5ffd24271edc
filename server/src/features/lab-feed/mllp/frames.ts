const START = 0x0b;
const END = Buffer.from([0x1c, 0x0d]);
const NOTHING = Buffer.alloc(0);

export interface Frame {
  /** Of a frame that is too large, only the beginning. */
  bytes: Buffer;
  tooLarge: boolean;
}

export const framed = (bytes: Buffer): Buffer => Buffer.concat([Buffer.from([START]), bytes, END]);

/**
 * Takes a connection's bytes as they come, and gives the frames that they complete. Bytes between
 * frames are dropped. So is a frame that another interrupts: unacknowledged, it will come again.
 */
export function frameReader(maxBytes: number): (chunk: Buffer) => Frame[] {
  let open: { bytes: Buffer; size: number } | undefined;
  let halfOfEnd: Buffer = NOTHING;

  function take(piece: Buffer): void {
    const start = piece.lastIndexOf(START);
    if (start >= 0) open = { bytes: NOTHING, size: 0 };
    if (!open) return;
    const size = open.size + piece.length - (start + 1);
    if (open.bytes.length < Math.min(size, maxBytes)) {
      open.bytes = Buffer.concat([open.bytes], Math.min(size * 2, maxBytes));
    }
    piece.copy(open.bytes, open.size, start + 1);
    open.size = size;
  }

  return (chunk) => {
    const frames: Frame[] = [];
    let rest = Buffer.concat([halfOfEnd, chunk]);
    for (let end = rest.indexOf(END); end >= 0; end = rest.indexOf(END)) {
      take(rest.subarray(0, end));
      if (open) {
        frames.push({ bytes: open.bytes.subarray(0, open.size), tooLarge: open.size > maxBytes });
      }
      open = undefined;
      rest = rest.subarray(end + END.length);
    }
    halfOfEnd = rest.at(-1) === END[0] ? END.subarray(0, 1) : NOTHING;
    take(rest.subarray(0, rest.length - halfOfEnd.length));
    return frames;
  };
}
