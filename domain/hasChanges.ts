/** A save without changes must keep `updatedAt`, or it would win a merge against a real edit. */
export function hasChanges<Row extends object>(row: Row | null, fields: Partial<Row>): boolean {
  return Object.entries(fields).some(([key, value]) => row?.[key as keyof Row] !== value);
}
