import { z } from 'zod';

/** The id of a city, test, analyte, office or promotion. */
export const catalogueId = z.string().regex(/^[1-9]\d{0,15}$/, 'Unknown id');

/** The id of an account, a dependant or an order. */
export const recordId = z.guid('Unknown id').toLowerCase();

export const money = z.string().regex(/^\d{1,10}(\.\d{1,2})?$/, 'Enter an amount such as 8.27');

export const calendarDate = z.iso
  .date({ error: 'Enter a date as YYYY-MM-DD', abort: true })
  .refine((date) => date >= '1900-01-01', 'Enter a date after 1899');

export const sex = z.enum(['m', 'f'], 'Choose a sex');
export type Sex = z.infer<typeof sex>;

/** A person as an answer gives them. */
export const person = z.object({ name: z.string(), sex, birthDate: z.string() });

export const optionalText = z.string().nullable();

export const locale = z.enum(['ru', 'en']);
export type Locale = z.infer<typeof locale>;

export const country = z.enum(['RU', 'KZ', 'BY', 'AM', 'KG']);
export type Country = z.infer<typeof country>;

export const currency = z.enum(['RUB', 'KZT', 'BYN', 'AMD', 'KGS']);
export type Currency = z.infer<typeof currency>;

/** What a person types, line breaks allowed. PostgreSQL can store no NUL or lone surrogate. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string('Fill in this field')
    .trim()
    .max(maxLength, 'This text is too long')
    .refine((value) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(value), 'Remove the control characters');

export const requiredLine = (maxLength: number): z.ZodString =>
  text(maxLength)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .min(1, 'Fill in this field');

export const email = z
  .string('Enter a valid e-mail address')
  .trim()
  .max(254, { error: 'Enter a valid e-mail address', abort: true })
  .regex(
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d]+(-+[\p{L}\d]+)*\.)+\p{L}[\p{L}\d-]+$/u,
    'Enter a valid e-mail address',
  );

export const MAX_PAGE_SIZE = 1000;

/** The query fields of every list. */
export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** Some errors carry more, such as the new total of an order whose price changed. */
export const errorBody = z.looseObject({ error: z.string(), message: z.string() });
