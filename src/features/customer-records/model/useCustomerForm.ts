import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { useCommit } from '@/shared/commit';
import { useDeviceServices } from '@/shared/device';
import { isSameText } from '@/shared/lib/text';
import { useAppNavigation } from '@/shared/navigation';
import type { Change } from '@/shared/storage';
import { useLeaveGuard } from '@/shared/ui';

import { pickEditedFields } from './contact-form';
import type { Contact, Customer } from './customer';

export interface CustomerFormOptions<T extends Customer> {
  collection: Change['collection'];
  /** Undefined for a new customer. */
  customer: T | undefined;
  /** The field that must be unique among the records of `collection`. */
  identityField: 'name' | 'phone';
  /** Another record that has the form's current value of `identityField`. */
  duplicate: { record: T; warning: string } | undefined;
  /** Replaces the editor of a new customer with the page of `id`. */
  onOpen: (id: string) => void;
}

/** Saves the enclosing FormProvider's values, and guards them against leaving. */
export function useCustomerForm<T extends Customer>(options: CustomerFormOptions<T>) {
  const { collection, customer, identityField, duplicate, onOpen } = options;
  const navigation = useAppNavigation();
  const { createId } = useDeviceServices();
  const commit = useCommit();
  const { handleSubmit, setError } = useFormContext<Record<keyof Contact, string>, unknown, Contact>();
  const { isDirty, dirtyFields } = useFormState();
  const { allowLeave } = useLeaveGuard(isDirty);
  const [initialCustomer] = useState(customer);

  async function saveFields(fields: Contact): Promise<void> {
    // A duplicate that two phones created offline must not block the editing of other fields.
    if (duplicate && !isSameText(fields[identityField] ?? '', initialCustomer?.[identityField] ?? '')) {
      return setError(identityField, { message: duplicate.warning }, { shouldFocus: true });
    }
    const id = customer?.id ?? createId();
    if (!(await commit([{ collection, id, fields: pickEditedFields(fields, initialCustomer) }]))) return;
    allowLeave();
    if (customer) navigation.goBack();
    else onOpen(id);
  }

  /** Asks first if the form holds more than the value that the existing customer already has. */
  function openExisting(id: string): void {
    if (Object.keys(dirtyFields).every((name) => name === identityField)) allowLeave();
    onOpen(id);
  }

  return { handleSubmit, saveFields, openExisting, allowLeave };
}
