export interface IndexRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const MAX_CHARACTER = '\uffff';

function findLowerBound(rowCount: number, getKey: (index: number) => string, key: string): number {
  let low = 0;
  let high = rowCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(middle) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the rows whose key starts with `prefix`. The rows must be sorted by key. */
export function findPrefixRange(
  rowCount: number,
  getKey: (index: number) => string,
  prefix: string,
): IndexRange {
  return {
    start: findLowerBound(rowCount, getKey, prefix),
    end: findLowerBound(rowCount, getKey, prefix + MAX_CHARACTER),
  };
}
