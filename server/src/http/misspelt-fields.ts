import { z } from 'zod';
import { nearMissOf } from '../infra/look-alikes';
import { ApiError } from './api-error';

type Schema = z.core.JSONSchema.JSONSchema;

/** The fields of an object, or of a list's items, each with those inside it. */
type Fields = Map<string, Fields>;

const MAX_CHECKED_FIELDS = 100;
const MAX_NAME_LENGTH = 50;

function fieldsOf({ properties = {}, items = [], oneOf = [], anyOf = [] }: Schema): Fields {
  const variants = [items, oneOf, anyOf].flat() as Schema[];
  const fields: Fields = new Map(variants.flatMap((variant) => [...fieldsOf(variant)]));
  for (const name in properties) fields.set(name, fieldsOf(properties[name] as Schema));
  return fields;
}

function findMisspelling(given: unknown, fields: Fields, checked: Set<string>): string | undefined {
  if (!given || typeof given !== 'object' || fields.size === 0) return undefined;
  for (const record of (Array.isArray(given) ? given : [given]) as Record<string, unknown>[]) {
    if (typeof record !== 'object') continue;
    for (const name in record) {
      if (checked.size >= MAX_CHECKED_FIELDS) return undefined;
      const inside = fields.get(name);
      const problem = inside && findMisspelling(record[name], inside, checked);
      if (problem) return problem;
      if (inside || checked.has(name) || name.length > MAX_NAME_LENGTH) continue;
      checked.add(name);
      const lacking = [...fields.keys()].filter((field) => record[field] == null);
      const meant = nearMissOf(name, lacking);
      if (meant) return `${name}: did you mean "${meant}"?`;
    }
  }
}

/**
 * Unknown fields are dropped, but one that nearly spells a missing field is refused: without its
 * `dependentId`, a child's order would be placed for the parent.
 */
export function misspellingCheck(contract: z.ZodType): (body: unknown) => ApiError | undefined {
  const fields = fieldsOf(z.toJSONSchema(contract, { io: 'input' }));
  return (body) => {
    const problem = findMisspelling(body, fields, new Set());
    return problem ? new ApiError(400, 'invalid_input', problem) : undefined;
  };
}
