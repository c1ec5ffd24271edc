const SLIP = 0.5;
const TURNED_PAIR = 0.75;

export const MAX_CHECKED_LENGTH = 40;

/** Tells apart the lower-case letters of both alphabets in seven bits. */
const letterAt = (text: string, at: number): number => text.charCodeAt(at) & 127;

/** Letters that sound alike, which is how most misspellings arise. */
const ALIKE = 'ао еи ея ия еэ ий иы ую ая зс дт бп вф гк гх жз жш шщ чх цс ьъ ck cs sz iy ie ae';
const SWAP_COSTS = new Float32Array(128 * 128).fill(1);
for (const pair of ALIKE.split(' ')) {
  SWAP_COSTS[letterAt(pair, 0) * 128 + letterAt(pair, 1)] = SLIP;
  SWAP_COSTS[letterAt(pair, 1) * 128 + letterAt(pair, 0)] = SLIP;
}

function dropCost(word: string, at: number): number {
  const letter = word[at];
  const isDoubled = at > 0 && letter === word[at - 1];
  return isDoubled || letter === 'ь' || letter === 'ъ' || letter === 'h' ? SLIP : 1;
}

// One table serves every call: a keystroke compares thousands of words.
const WIDTH = MAX_CHECKED_LENGTH + 1;
const table = new Float32Array(WIDTH * WIDTH);

/**
 * Damerau–Levenshtein distance in which the usual slips cost half, as does stopping before the
 * word's end. Infinity once it is sure to pass `limit`.
 */
export function spellingDistance(typed: string, word: string, limit: number): number {
  const columns = Math.min(word.length, typed.length + 2 * limit, MAX_CHECKED_LENGTH);
  for (let j = 0; j < columns; j++) table[j + 1] = table[j]! + dropCost(word, j);

  let lowest = 0;
  for (let i = 0; i < typed.length; i++) {
    const [above, row] = [i * WIDTH, (i + 1) * WIDTH];
    const letter = letterAt(typed, i);
    const extra = dropCost(typed, i);
    lowest = table[row] = table[above]! + extra;
    for (let j = 0; j < columns; j++) {
      const other = letterAt(word, j);
      let cost = Math.min(
        table[above + j]! + (letter === other ? 0 : SWAP_COSTS[letter * 128 + other]!),
        table[above + j + 1]! + extra,
        table[row + j]! + dropCost(word, j),
      );
      if (i > 0 && j > 0 && letter === letterAt(word, j - 1) && other === letterAt(typed, i - 1)) {
        cost = Math.min(cost, table[above - WIDTH + j - 1]! + TURNED_PAIR);
      }
      table[row + j + 1] = cost;
      if (cost < lowest) lowest = cost;
    }
    if (lowest > Math.max(limit, 1)) return Infinity;
  }
  const whole = columns === word.length ? table[typed.length * WIDTH + columns]! : Infinity;
  return Math.min(whole, lowest + SLIP);
}
