/** The index of the first value that is not below `value`. A right `guess` saves the search. */
export function lowerBound(sorted: ArrayLike<number>, value: number, guess = 0): number {
  if (guess > 0 && sorted[guess - 1]! < value && value <= sorted[guess]!) return guess;
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
