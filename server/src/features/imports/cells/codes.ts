import type { CodedTable } from '../known-codes';
import { quoted, refuse, type Cell } from './cell';

const MAX_CODE_CHARACTERS = 100;

export const code: Cell<string> = {
  holds: 'code',
  read(cell) {
    if (cell.length > MAX_CODE_CHARACTERS) {
      refuse(cell, `is longer than ${MAX_CODE_CHARACTERS} characters`);
    }
    if (/^\d([.,]\d+)?e\+\d+$/i.test(cell)) {
      refuse(cell, 'is a code that a spreadsheet turned into a number; format the column as text');
    }
    if (/[|\p{Cc}\p{Cf}]/u.test(cell)) {
      refuse(cell, 'holds "|", a line break or an invisible character; type the code again');
    }
    return cell.replace(/\s/g, ' ').normalize();
  },
  write: (value) => value,
};

export const ucum: Cell<string> = {
  read: (cell) =>
    /^[!-~]{1,100}$/.test(cell)
      ? cell
      : refuse(cell, 'is not a UCUM code, such as umol/L or 10*9/L'),
  write: (value) => value,
};

/** A code in the file, an id in the database. */
export const codeOf = (table: CodedTable): Cell<string> => ({
  holds: 'code',
  read(cell, context) {
    const known = context.codes[table];
    const id = known.idOf.get(cell) ?? known.idOf.get(code.read(cell, context));
    if (id) return id;
    const similar = known.lookAlikeOf(cell);
    const advice = similar ? `did you mean ${quoted(similar)}?` : `import it with ${table} first`;
    return refuse(cell, `is not a code of the stored ${table}; ${advice}`);
  },
  write: (id, { codes }) => codes[table].codeOf.get(id) ?? '',
});
