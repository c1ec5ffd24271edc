// Names are snake_case in PostgreSQL and camelCase in the code.

export const toSnakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const camelCaseNames = new Map<string, string>();
function toCamelCase(name: string): string {
  let camelCase = camelCaseNames.get(name);
  if (camelCase === undefined) {
    camelCase = name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
    camelCaseNames.set(name, camelCase);
  }
  return camelCase;
}

type Row = Record<string, unknown>;

export function camelCaseRows(answer: unknown): unknown {
  if (typeof answer !== 'object' || answer === null) return answer;
  if (Array.isArray(answer)) return answer.map(camelCaseRows);
  if ('rows' in answer && 'command' in answer) {
    answer.rows = camelCaseRows(answer.rows);
    return answer;
  }
  if (answer instanceof Date || ArrayBuffer.isView(answer)) return answer;
  const row: Row = {};
  for (const name in answer) row[toCamelCase(name)] = (answer as Row)[name];
  return row;
}
