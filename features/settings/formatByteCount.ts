/** Decimal units, as in the phone's own storage settings. Both languages write them alike. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1_000) return `${kilobyteCount}\u00a0KB`;

  const megabyteCount = Number((byteCount / 1e6).toFixed(1));
  if (megabyteCount < 1_000) return `${megabyteCount}\u00a0MB`;

  return `${Number((byteCount / 1e9).toFixed(2))}\u00a0GB`;
}
