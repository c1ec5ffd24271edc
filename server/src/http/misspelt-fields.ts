import { z } from 'zod';
import { nearMissOf } from '../features/imports/look-alikes';
import { ApiError } from './api-error';

const MAX_CHECKED_FIELDS = 100;

function fieldsOf(contract: z.ZodType): string[] {
  const fields: string[] = [];
  z.toJSONSchema(contract, {
    io: 'input',
    override: ({ jsonSchema }) => fields.push(...Object.keys(jsonSchema.properties ?? {})),
  });
  return fields;
}

const entriesOf = (value: unknown): [string, unknown][] =>
  value && typeof value === 'object' && !Array.isArray(value) ? Object.entries(value) : [];

/** A body's own fields, and those of the items of its lists. */
const fieldsIn = (body: unknown): string[] =>
  [body, ...entriesOf(body).flatMap(([, value]) => value)].flatMap(entriesOf).map(([name]) => name);

/**
 * Unknown fields are dropped, but a misspelt one is refused: without its `dependentId`, a child's
 * order would be placed for the parent.
 */
export function misspellingCheck(contract: z.ZodType): (body: unknown) => ApiError | undefined {
  const known = fieldsOf(contract);
  return (body) => {
    const unknown = new Set(fieldsIn(body).filter((field) => !known.includes(field)));
    for (const field of [...unknown].slice(0, MAX_CHECKED_FIELDS)) {
      const meant = nearMissOf(field, known);
      if (meant) return new ApiError(400, 'invalid_input', `${field}: did you mean "${meant}"?`);
    }
  };
}
