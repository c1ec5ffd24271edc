/** An order's number as printed (4807-2216), from however it was typed or scanned. */
export function readOrderNumber(typed: string): string | null {
  const parts = /^(?:[№#]\s*)?(\d{4})[\s\p{Pd}]*(\d{4,6})$/u.exec(typed.trim());
  return parts && `${parts[1]}-${parts[2]}`;
}
