/** The fields that passengers and sources have in common. */
export interface Customer {
  id: string;
  name: string | null;
  phone: string | null;
  notes: string | null;
  mergedIntoId: string | null;
}

export type Contact = Pick<Customer, 'name' | 'phone' | 'notes'>;

/** The target keeps its own values and gains the missing ones. A second phone number goes into the notes. */
export function mergeContacts(
  duplicate: Contact,
  target: Contact,
  formatPhone: (phone: string) => string,
): Contact {
  const phone = target.phone ?? duplicate.phone;
  const secondPhone = duplicate.phone !== null && duplicate.phone !== phone && formatPhone(duplicate.phone);
  const notes = [...new Set([target.notes, duplicate.notes, secondPhone])].filter(Boolean).join('\n');
  return { name: target.name ?? duplicate.name, phone, notes: notes || null };
}
