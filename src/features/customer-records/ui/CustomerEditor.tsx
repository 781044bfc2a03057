import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/shared/i18n';
import { listDistinctRecords } from '@/shared/lib/merge';
import { useAppNavigation } from '@/shared/navigation';
import type { Fields } from '@/shared/storage';
import { Button, ListGroup, ListRow, Screen, StackHeader, type FieldStatus } from '@/shared/ui';

import type { Customer } from '../model/customer';
import { useCustomerActions } from '../model/useCustomerActions';
import { useCustomerForm, type CustomerFormOptions } from '../model/useCustomerForm';
import { useCustomerLabel } from '../model/useCustomerLabel';
import { DeletionRow } from './DeletionRow';
import { MergePicker } from './MergePicker';

interface CustomerEditorProps<T extends Customer> extends CustomerFormOptions<T> {
  title: string;
  /** Undefined while the history is loading. */
  tripCount: number | undefined;
  merge: {
    title: string;
    hint: string;
    records: ReadonlyMap<string, T>;
    getSubtitle: (candidate: T) => string | null;
    /** Further fields to write to `target` when `customer` is merged into it. */
    getTargetFields?: (customer: T, target: T) => Fields;
  };
  /** A list row between Merge and Delete. */
  extraRow?: ReactElement;
  /** `identityStatus` belongs on the input of `identityField`. */
  renderFields: (identityStatus: FieldStatus) => ReactNode;
}

/** The screen that saves, merges and deletes the passenger or source of the enclosing FormProvider. */
export function CustomerEditor<T extends Customer>(props: CustomerEditorProps<T>) {
  const { collection, customer, duplicate, title, tripCount, merge, extraRow, renderFields } = props;
  const { t } = useTranslation(['customers', 'common']);
  const navigation = useAppNavigation();
  const getLabel = useCustomerLabel();
  const { handleSubmit, saveFields, openExisting, allowLeave } = useCustomerForm(props);
  const { mergeCustomer, deleteCustomer } = useCustomerActions(collection, allowLeave);
  // Includes the form's unsaved values, so that the merge keeps an edited phone number or note.
  const [customerToMerge, setCustomerToMerge] = useState<T>();
  const startMerge = handleSubmit((fields) => setCustomerToMerge(customer && { ...customer, ...fields }));

  function getIdentityStatus(): FieldStatus {
    if (!duplicate) return {};
    const name = getLabel(duplicate.record);
    const action = customer
      ? { label: t('merge.into', { name }), onPress: startMerge }
      : { label: t('form.open', { name }), onPress: () => openExisting(duplicate.record.id) };
    return { warning: duplicate.warning, action };
  }

  return (
    <>
      <Screen
        header={<StackHeader title={title} backKind="close" onBack={navigation.goBack} />}
        footer={<Button label={t('common:save')} onPress={handleSubmit(saveFields)} className="grow" />}
      >
        {renderFields(getIdentityStatus())}
        {customer && (
          <ListGroup className="mt-2">
            <ListRow
              icon="git-merge-outline"
              title={merge.title}
              subtitle={merge.hint}
              onPress={startMerge}
            />
            {extraRow}
            <DeletionRow tripCount={tripCount} onDelete={() => deleteCustomer(customer)} />
          </ListGroup>
        )}
      </Screen>
      {customer && customerToMerge && (
        <MergePicker
          duplicate={customer}
          candidates={listDistinctRecords(merge.records)}
          initialTarget={duplicate?.record}
          getSubtitle={merge.getSubtitle}
          onMerge={(target) =>
            mergeCustomer(customerToMerge, target, merge.getTargetFields?.(customer, target))
          }
          onClose={() => setCustomerToMerge(undefined)}
        />
      )}
    </>
  );
}
