/** How many of `length` items pass a test that only a first run of them passes. */
export function countWhile(
  length: number,
  passes: (index: number) => boolean,
): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
