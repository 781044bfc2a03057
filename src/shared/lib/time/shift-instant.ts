export function shiftInstant(instant: number | null, shiftMs: number): number | null {
  return instant === null ? null : instant + shiftMs;
}
