import { isAscii, isUtf8 } from 'node:buffer';
import { Unreadable } from './unreadable';

/** By HL7's table 0211 and the names that senders use beside it, less case and punctuation. */
const CHARSETS = {
  ascii: /^(us)?ascii$|^isoir6$/,
  'utf-8': /^(unicode)?utf8$|^unicode$/,
  'windows-1251': /^(windows|win|cp)?1251$/,
  'koi8-r': /^koi8r$/,
  'iso-8859-1': /^(iso)?88591?$|^latin1$/,
  'iso-8859-2': /^(iso)?88592$/,
  'iso-8859-5': /^(iso)?88595$/,
  'iso-8859-15': /^(iso)?885915$/,
};
export type Charset = keyof typeof CHARSETS;
export const CHARSET_NAMES = Object.keys(CHARSETS) as Charset[];

export function charsetNamed(name: string): Charset | undefined {
  const plain = name.toLowerCase().replace(/[^a-z\d]/g, '');
  return CHARSET_NAMES.find((charset) => CHARSETS[charset].test(plain));
}

function fits(bytes: Buffer, charset: Charset): boolean {
  if (isAscii(bytes)) return true;
  // A one-byte set decodes anything, but real text in it is hardly ever valid UTF-8.
  return charset !== 'ascii' && isUtf8(bytes) === (charset === 'utf-8');
}

// The last is what a Cyrillic word looks like when it is read as Latin.
const GARBLED = /[\u0080-\u009f\ufffd]|[À-ÿ]{5}/;

export function decode(bytes: Buffer, charset: Charset): string {
  const text = new TextDecoder(charset).decode(bytes);
  if (!fits(bytes, charset) || GARBLED.test(text)) {
    const cause = `The bytes do not fit the character set ${charset}. Name the right one in MSH-18`;
    throw new Unreadable('wrong_charset', cause);
  }
  return text.replaceAll('\0', '').replace(/[^\P{Cc}\t\r\n]/gu, ' ');
}
