import { z } from 'zod';

const CODE_LENGTH = 6;
// Permissive on purpose: the server decides which addresses are valid, including international domains.
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ }).max(254);

/** Returns the address in half-width lower case, or null if `text` is not an address. */
export function parseEmail(text: string): string | null {
  const email = text.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
  return emailSchema.safeParse(email).data ?? null;
}

/** Returns the digits of a typed or pasted code, or null unless there are exactly six. */
export function parseCode(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits.length === CODE_LENGTH ? digits : null;
}
