/** Returns the Levenshtein distance in code points, divided by the length of `expectedText`. */
export function measureErrorRate(actualText: string, expectedText: string): number {
  const expectedCharacters = [...expectedText];
  // distances[i] is the distance from the text read so far to the first i expected characters.
  let distances = Array.from({ length: expectedCharacters.length + 1 }, (_, index) => index);
  for (const actualCharacter of actualText) {
    const nextDistances = [(distances[0] ?? 0) + 1];
    for (const [index, expectedCharacter] of expectedCharacters.entries()) {
      const substitution = (distances[index] ?? 0) + Number(actualCharacter !== expectedCharacter);
      const deletion = (distances[index + 1] ?? 0) + 1;
      const insertion = (nextDistances[index] ?? 0) + 1;
      nextDistances.push(Math.min(substitution, deletion, insertion));
    }
    distances = nextDistances;
  }
  return (distances.at(-1) ?? 0) / Math.max(expectedCharacters.length, 1);
}
