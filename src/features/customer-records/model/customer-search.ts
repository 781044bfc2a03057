import { parsePhoneQuery } from '@/shared/lib/phone';
import { foldText } from '@/shared/lib/text';

import type { Customer } from './customer';

type Searchable = Pick<Customer, 'name' | 'phone'>;

// A record keeps its identity until it changes, so each name is folded once.
const foldedNames = new WeakMap<Searchable, string>();

export function getFoldedName(customer: Searchable): string {
  let foldedName = foldedNames.get(customer);
  if (foldedName === undefined) {
    foldedName = foldText(customer.name ?? '');
    foldedNames.set(customer, foldedName);
  }
  return foldedName;
}

/** Customers without a name come last. */
export function sortByName<T>(items: readonly T[], getCustomer: (item: T) => Searchable): T[] {
  return items
    .map((item) => ({ item, name: getFoldedName(getCustomer(item)) || '\uFFFF' }))
    .sort((first, second) => (first.name < second.name ? -1 : Number(first.name > second.name)))
    .map(({ item }) => item);
}

/** Matches part of a name, or part of a phone number in national or international form. */
export function createCustomerFilter(query: string): (customer: Searchable) => boolean {
  const foldedQuery = foldText(query);
  const digits = parsePhoneQuery(foldedQuery);
  return (customer) =>
    getFoldedName(customer).includes(foldedQuery) ||
    (digits !== null && customer.phone !== null && customer.phone.includes(digits));
}
