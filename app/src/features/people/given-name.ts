const PATRONYMIC = /(вич|ьич|вна|ична|ұлы|қызы|vich|vna)$/i;
const SURNAME = /..(ова?|[её]ва?|ский|ская|енко|ova?|eva?|sky|skaya|enko)$/i;

/** What a family calls a person. Where the order of the words can't be told, the whole name. */
export function givenName(fullName: string): string {
  const words = fullName.split(' ');
  const candidates =
    words.length === 2
      ? words.filter((word) => !SURNAME.test(word))
      : words.filter((_, index) => PATRONYMIC.test(words[index + 1] ?? ''));
  return candidates.length === 1 ? candidates.join('') : fullName;
}
