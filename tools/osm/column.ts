type Numbers = Float64Array | Int32Array;

/** A growing list of numbers, held outside the JavaScript heap and its size limit. */
export class Column<T extends Numbers> {
  length = 0;
  private items: T;

  constructor(private readonly Kind: new (length: number) => T) {
    this.items = new Kind(1024);
  }

  push(value: number): void {
    if (this.length === this.items.length) {
      const larger = new this.Kind(2 * this.length);
      larger.set(this.items);
      this.items = larger;
    }
    this.items[this.length++] = value;
  }

  /** A view, not a copy. */
  values(): T {
    return this.items.subarray(0, this.length) as T;
  }
}

/** The place of a value in an ascending array, or -1. */
export function indexInSorted(sorted: Numbers, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value ? low : -1;
}

/** The places of the ids from lowest to highest. Of an id that is repeated, the last counts. */
export const orderById = (ids: Numbers): Int32Array =>
  new Int32Array(ids.length)
    .map((_, i) => i)
    .sort((a, b) => ids[a]! - ids[b]!)
    .filter((at, i, order) => ids[at] !== ids[order[i + 1] ?? -1]);
