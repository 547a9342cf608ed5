/** Japan has one zone and no summer time. */
const JAPAN_OFFSET_MS = 9 * 60 * 60 * 1000;

/** The date printed in the frame, "2026.08.10". It is Japan's, whatever zone the phone is set to. */
export function printDate(takenAt: string): string {
  const inJapan = new Date(Date.parse(takenAt) + JAPAN_OFFSET_MS);
  return inJapan.toISOString().slice(0, 10).replace(/-/g, '.');
}
