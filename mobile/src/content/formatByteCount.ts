/**
 * Returns "340 KB", "4.8 MB" or "27 MB", in decimal units as phones show them. Both languages use
 * these units.
 */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;

  const megabyteCount = kilobyteCount / 1000;
  return `${megabyteCount.toFixed(megabyteCount < 9.95 ? 1 : 0)} MB`;
}
