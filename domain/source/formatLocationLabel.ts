/** The page label of an e-book position that has no printed page number. */
export function formatLocationLabel(location: number): string {
  return `Loc ${location}`;
}
