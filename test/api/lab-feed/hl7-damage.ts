import fc from 'fast-check';

const SPLINTERS = [
  ...[
    '',
    '|',
    '||',
    '^',
    '~',
    '\\',
    '&',
    '""',
    '\r',
    '\n',
    '\0',
    '\x0b',
    '\x1c',
    '-',
    ',',
    'e9999',
  ],
  ...[
    '\\X00\\',
    '\\XFF\\',
    '\\.br\\',
    '\rMSH|',
    '\rPID|',
    '\rOBR|',
    '\rOBX|',
    '\rNTE|||',
    '\rBHS|',
  ],
  ...['C', 'W', 'U', 'X', 'P', '__proto__', 'constructor', '9'.repeat(50), 'я'.repeat(3000)],
];

/** A message's bytes with a few stretches replaced, none before the byte `from`. */
export function damaged(message, from = 0) {
  const sound = Buffer.from(message);
  const edit = fc.tuple(
    fc.noBias(fc.integer({ min: from, max: sound.length })),
    fc.nat(3),
    fc.oneof(fc.constantFrom(...SPLINTERS), fc.uint8Array({ maxLength: 2 })),
  );
  const apply = (bytes, [at, removed, added]) =>
    Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + removed)]);
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => edits.reduce(apply, sound));
}
