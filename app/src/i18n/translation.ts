type Plural<Key> = Key extends `${infer Stem}_other` ? `${Stem}_few` | `${Stem}_many` : never;

/** The Russian twin of an English namespace: the same keys, and two more forms of each plural. */
export type Translation<English> = {
  [Key in keyof English]: Key extends 'validation'
    ? Record<string, string>
    : English[Key] extends string
      ? string
      : Translation<English[Key]>;
} & Record<Plural<keyof English>, string>;
