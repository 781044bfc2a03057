import { usePhoneFormatter } from '@/entities/passenger';
import { useCommit, useDeletion } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';
import { listMergedIds } from '@/shared/lib/merge';
import { useAppNavigation } from '@/shared/navigation';
import { useLocalStore, type Change, type Fields } from '@/shared/storage';

import { useCustomerLabel } from './useCustomerLabel';
import { mergeContacts, type Customer } from './customer';

/** The editor and the customer's page below it. */
const SCREEN_COUNT_TO_CLOSE = 2;

interface CustomerActions {
  /** `targetFields` are written to the target in the same commit. */
  mergeCustomer: (duplicate: Customer, target: Customer, targetFields?: Fields) => Promise<void>;
  deleteCustomer: (customer: Customer) => Promise<void>;
}

/** The actions of a passenger or source editor. Each closes the editor and offers Undo. */
export function useCustomerActions(
  collection: Change['collection'],
  allowLeave: () => void,
): CustomerActions {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const store = useLocalStore();
  const commit = useCommit();
  const deleteRecords = useDeletion();
  const formatPhone = usePhoneFormatter();
  const getLabel = useCustomerLabel();

  return {
    async mergeCustomer(duplicate, target, targetFields) {
      const contact = mergeContacts(duplicate, target, formatPhone);
      const changes = [
        { collection, id: duplicate.id, fields: { mergedIntoId: target.id } },
        { collection, id: target.id, fields: { ...contact, ...targetFields } },
      ];
      if (!(await commit(changes, t('merge.done', { name: getLabel(contact) })))) return;
      allowLeave();
      navigation.goBack();
    },

    deleteCustomer(customer) {
      const name = getLabel(customer);
      return deleteRecords({
        collection,
        // A merged record would reappear if only its target were deleted.
        ids: listMergedIds(store.getRecords(collection) as ReadonlyMap<string, Customer>, customer.id),
        messages: {
          title: t('deletion.title', { name }),
          message: t('deletion.message'),
          done: t('deletion.done', { name }),
          failed: t('deletion.failed'),
          undoFailed: t('deletion.undoFailed'),
        },
        onConfirmed() {
          allowLeave();
          navigation.pop(SCREEN_COUNT_TO_CLOSE);
        },
      });
    },
  };
}
