const printed = (digits: string): string => `${digits.slice(0, 4)}-${digits.slice(4)}`;

/** Adds Luhn's check digit, so that a number with one digit mistyped is never another order's. */
export function orderNumberFrom(digits: string): string {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const weighted = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return printed(`${digits}${(10 - (sum % 10)) % 10}`);
}

/** An order's number as printed (4807-2219), from however it was typed or scanned. */
export function readOrderNumber(typed: string): string | null {
  const digits = typed.replace(/^\s*[№#]|[\s\p{Pd}]/gu, '');
  return /^\d{8,12}$/.test(digits) ? printed(digits) : null;
}

/** A scanner types into whichever field has the focus, after what is already there. */
export function splitScan(typed: string): { before: string; number: string } | null {
  const [, before = '', number] = /^(.*)(\d{4}-\d{4,8})$/.exec(typed) ?? [];
  if (!number) return null;
  return orderNumberFrom(number.replace('-', '').slice(0, -1)) === number
    ? { before, number }
    : null;
}
