/** "ｃｉ-100" becomes "CI100". */
export function normalizeFlightNo(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

/** CI0004 and CI4 are one flight. Text that is not a flight number is returned unchanged. */
export function stripFlightZeros(flightNo: string): string {
  return flightNo.replace(/^([a-z]\w|\d[a-z])0+(?=\d+$)/i, '$1');
}

export function isSameFlight(first: string, second: string): boolean {
  return stripFlightZeros(normalizeFlightNo(first)) === stripFlightZeros(normalizeFlightNo(second));
}
