/** Joins the present parts of a summary line: "CI5 · 3 pax · Sunrise Travel". */
export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
