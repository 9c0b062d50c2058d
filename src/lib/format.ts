import dayjs from "dayjs";

/** Decimal units: a size that fits in these also fits a limit counted in multiples of 1,024. */
export const BYTES_PER_UNIT = { KB: 1e3, MB: 1e6, GB: 1e9 };

/**
 * Formats a size as "912 KB", "5.2 MB" or "112 MB". Pass `Math.ceil` or `Math.floor` as `round`
 * where the text must not cross a limit that `sizeBytes` does not cross.
 */
export function formatBytes(sizeBytes: number, round = Math.round): string {
  if (sizeBytes === 0) return "0 KB";
  if (sizeBytes < BYTES_PER_UNIT.KB) return formatCount(sizeBytes, "byte");

  const kilobytes = round(sizeBytes / BYTES_PER_UNIT.KB);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabyteTenths = round(sizeBytes / (BYTES_PER_UNIT.MB / 10));
  if (megabyteTenths < 1000) return `${megabyteTenths / 10} MB`;
  const megabytes = round(sizeBytes / BYTES_PER_UNIT.MB);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${round(sizeBytes / (BYTES_PER_UNIT.GB / 10)) / 10} GB`;
}

/** Formats "1 page" or "6 pages". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Formats the local day of `timestamp` as "Today", "Yesterday", "2 Jan" or "28 Dec 2026". */
export function formatDay(timestamp: string, now = new Date()): string {
  const date = dayjs(timestamp);
  if (date.isSame(now, "day")) return "Today";
  if (date.add(1, "day").isSame(now, "day")) return "Yesterday";
  return date.format(date.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
}
