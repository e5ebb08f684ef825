/** Pairs each item with the one `offset` positions after it. */
export function listPairs<T>(items: readonly T[], offset = 1): [T, T][] {
  return items.slice(offset).map((item, index) => [items[index] as T, item]);
}

/** Splits `items` into consecutive groups, starting a new one wherever `isBoundary` is true. */
export function splitWhere<T>(
  items: readonly T[],
  isBoundary: (previous: T, item: T, currentGroup: readonly T[]) => boolean,
): T[][] {
  const groups: T[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous !== undefined && !isBoundary(previous, item, group)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
