import type { FieldProps } from './field';

export interface DateInputProps extends FieldProps {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange: (date: string) => void;
  /** Where a phone's picker opens while there is no value. Today by default. */
  startAt?: string;
  /** For a date far from today, such as a birth date. */
  yearFirst?: boolean;
  /** Only a calendar button, to stand beside chips of the nearest dates. */
  iconOnly?: boolean;
}
