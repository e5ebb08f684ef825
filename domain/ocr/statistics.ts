export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the element nearest to rank `fraction` (0 to 1), or 0 if `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns 0 if `samples` is empty. */
export function getWeightedMedian(samples: readonly { value: number; weight: number }[]): number {
  let remainingWeight = sumValues(samples.map((sample) => sample.weight)) / 2;
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return value;
  }
  return 0;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if `items` is empty. */
export function getFraction<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}
