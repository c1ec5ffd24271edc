const SLIP = 0.5;

/** Letters that sound alike, which is how most misspellings arise. */
const ALIKE = new Set(
  'ао еи ея ия еэ ий иы ую ая зс дт бп вф гк гх жш шщ чх цс цк ьъ ck cs sz iy ie ae'
    .split(' ')
    .flatMap((pair) => [pair, pair.charAt(1) + pair.charAt(0)]),
);

function swapCost(a: string, b: string): number {
  if (a === b) return 0;
  return ALIKE.has(a + b) ? SLIP : 1;
}

function dropCost(word: string, at: number): number {
  const letter = word.charAt(at);
  return letter === word.charAt(at - 1) || 'ьъh'.includes(letter) ? SLIP : 1;
}

/**
 * Damerau–Levenshtein distance in which the usual slips cost half, as does stopping before the
 * word's end. Infinity once it is sure to pass `limit`.
 */
export function spellingDistance(typed: string, word: string, limit: number): number {
  let twoBack: number[] = [];
  let above = [0];
  for (let j = 0; j < word.length; j++) above.push(above[j]! + dropCost(word, j));

  for (let i = 0; i < typed.length; i++) {
    const extra = dropCost(typed, i);
    const row = [above[0]! + extra];
    for (let j = 0; j < word.length; j++) {
      const turned = i > 0 && j > 0 && typed[i] === word[j - 1] && typed[i - 1] === word[j];
      row.push(
        Math.min(
          above[j]! + swapCost(typed.charAt(i), word.charAt(j)),
          above[j + 1]! + extra,
          row[j]! + dropCost(word, j),
          turned ? twoBack[j - 1]! + 0.75 : Infinity,
        ),
      );
    }
    if (Math.min(...row) > limit + 0.25) return Infinity;
    [twoBack, above] = [above, row];
  }
  return Math.min(above[word.length]!, Math.min(...above) + SLIP);
}
