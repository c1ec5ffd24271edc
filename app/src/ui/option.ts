import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

/** What every control that picks one of a few options takes. */
export interface ChoiceProps<Value> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
