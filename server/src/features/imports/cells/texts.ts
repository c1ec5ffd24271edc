import { IANAZone } from 'luxon';
import { refuse, type Cell } from './cell';

const MAX_CELL_CHARACTERS = 32_767;
const CONTROL_CHARACTER = /[^\P{Cc}\t\n]/u;

export const text: Cell<string> = {
  read(cell) {
    if (cell.length > MAX_CELL_CHARACTERS) {
      refuse(cell, `is longer than ${MAX_CELL_CHARACTERS} characters`);
    }
    const plain = cell
      .replace(/\r\n?|\v/g, '\n')
      .replace(/[\u00a0\u202f]/g, ' ')
      .normalize();
    if (CONTROL_CHARACTER.test(plain)) refuse(cell, 'holds a control character; type it again');
    return plain;
  },
  write: (value) => value,
};

/** For a text whose mere presence changes how a value is judged. */
export const textOrDash: Cell<string> = { ...text, dashIsEmpty: true };

/** The first spelling of each value is the one that an export writes. */
function oneOf<Value>(spellings: [Value, ...string[]][], advice: string): Cell<Value> {
  const values = new Map(
    spellings.flatMap(([value, ...words]) => words.map((word) => [word.toLowerCase(), value])),
  );
  const words = new Map(spellings.map(([value, word]) => [value, word]));
  return {
    read: (cell) =>
      values.get(cell.normalize().toLowerCase().replace(/\.$/, '')) ?? refuse(cell, advice),
    write: (value) => words.get(value) ?? '',
  };
}

export const yesOrNo = oneOf(
  [
    [true, 'true', 'yes', 'y', '1', 'да', 'д', 'истина', '+'],
    [false, 'false', 'no', 'n', '0', 'нет', 'н', 'ложь', '-'],
  ],
  'is neither yes nor no; write да or нет',
);

export const sex = oneOf<'m' | 'f' | 'any'>(
  [
    ['m', 'm', 'male', 'м', 'муж', 'мужской', 'мужчины'],
    ['f', 'f', 'female', 'ж', 'жен', 'женский', 'женщины'],
    ['any', 'any', 'all', 'both', 'любой', 'все', 'оба', 'м/ж'],
  ],
  'is not a sex; write m, f or any (М, Ж or любой)',
);

export const country = oneOf(
  [
    ['RU', 'RU', 'Russia', 'Россия', 'РФ'],
    ['KZ', 'KZ', 'Kazakhstan', 'Казахстан'],
    ['BY', 'BY', 'Belarus', 'Беларусь', 'Белоруссия'],
    ['AM', 'AM', 'Armenia', 'Армения'],
    ['KG', 'KG', 'Kyrgyzstan', 'Кыргызстан', 'Киргизия'],
  ],
  'is not a country of the network; write RU, KZ, BY, AM or KG',
);

export const timeZone: Cell<string> = {
  read(cell) {
    // Intl also takes abbreviations, and Etc/GMT+3, which lies three hours behind UTC.
    const namesPlace = /^(?!etc\/)\w+\/|^UTC$/i.test(cell);
    if (!namesPlace || !IANAZone.create(cell).isValid) {
      refuse(cell, 'is an unknown time zone; write its IANA name, such as Europe/Moscow');
    }
    return cell;
  },
  write: (value) => value,
};

export const phone: Cell<string> = {
  read(cell, context) {
    if (/^\d([.,]\d+)?e\+?\d+$|^-\d+$|^\d+[.,]0+$/i.test(cell)) {
      refuse(cell, 'is a phone that a spreadsheet turned into a number; format the column as text');
    }
    if (!/(\d\D*){3}/.test(cell)) refuse(cell, 'is not a phone number');
    return text.read(cell, context);
  },
  write: (value) => value,
};
