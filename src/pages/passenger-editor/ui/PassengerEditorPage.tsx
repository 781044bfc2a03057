import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import {
  type Passenger,
  passengerCollection,
  usePassenger,
  usePassengers,
  usePhoneFormatter,
} from '@/entities/passenger';
import {
  ContactFields,
  DeletionRow,
  FormTextField,
  MergePicker,
  pickEditedFields,
  UnavailableCustomerScreen,
  useCustomerActions,
  usePassengerLabel,
  usePassengerTrips,
} from '@/features/customer-records';
import { useCommit } from '@/shared/commit';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { findDuplicateRecord, listDistinctRecords } from '@/shared/lib/merge';
import { parsePhone } from '@/shared/lib/phone';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';
import { createChange } from '@/shared/storage';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
  useLeaveGuard,
  type FieldStatus,
} from '@/shared/ui';

import { createPassengerSchema, toFormValues, type PassengerFields } from '../model/passenger-form';

function PassengerForm({ passenger }: { passenger: Passenger | undefined }) {
  const { t } = useTranslation(['passenger', 'customers', 'common']);
  const navigation = useAppNavigation();
  const { createId, getLocale } = useDeviceServices();
  const passengers = usePassengers();
  const passengerId = passenger?.id;
  const trips = usePassengerTrips(passengerId);
  const getLabel = usePassengerLabel();
  const formatPhone = usePhoneFormatter();
  const commit = useCommit();
  const [initialPassenger] = useState(passenger);
  const [isMerging, setIsMerging] = useState(false);
  const { regionCode } = getLocale();
  const form = useForm({
    resolver: zodResolver(createPassengerSchema(regionCode)),
    defaultValues: toFormValues(passenger, regionCode),
  });
  const { allowLeave } = useLeaveGuard(form.formState.isDirty);
  const { mergeCustomer, deleteCustomer } = useCustomerActions(passengerCollection, allowLeave);
  const phone = parsePhone(useWatch({ control: form.control, name: 'phone' }), regionCode);
  const duplicate = useMemo(
    () =>
      phone === null
        ? undefined
        : findDuplicateRecord(passengers, passengerId, (other) => other.phone === phone),
    [passengers, passengerId, phone],
  );

  function openPassenger(id: string): void {
    allowLeave();
    if (passenger) navigation.goBack();
    else navigation.replace('PassengerDetail', { passengerId: id });
  }

  function getPhoneStatus(): FieldStatus {
    if (!duplicate) return {};
    const name = getLabel(duplicate);
    const action = passenger
      ? { label: t('customers:merge.into', { name }), onPress: () => setIsMerging(true) }
      : { label: t('customers:form.open', { name }), onPress: () => openPassenger(duplicate.id) };
    return { warning: t('editor.duplicatePhone', { name }), action };
  }

  async function savePassenger(fields: PassengerFields): Promise<void> {
    if (duplicate && fields.phone !== initialPassenger?.phone) {
      return form.setError('phone', { message: getPhoneStatus().warning }, { shouldFocus: true });
    }
    const id = passengerId ?? createId();
    const editedFields = pickEditedFields(fields, initialPassenger);
    if (await commit([createChange(passengerCollection, id, editedFields)])) openPassenger(id);
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader
            title={t(passenger ? 'editor.editTitle' : 'editor.newTitle')}
            backKind="close"
            onBack={navigation.goBack}
          />
        }
        footer={
          <Button label={t('common:save')} onPress={form.handleSubmit(savePassenger)} className="grow" />
        }
      >
        <FormTextField name="name" label={t('editor.name')} icon="person-outline" autoCapitalize="words" />
        <ContactFields phoneStatus={getPhoneStatus()} notesPlaceholder={t('editor.notesPlaceholder')} />
        {passenger && (
          <ListGroup className="mt-2">
            <ListRow
              icon="git-merge-outline"
              title={t('editor.merge')}
              subtitle={t('editor.mergeHint')}
              onPress={() => setIsMerging(true)}
            />
            <DeletionRow tripCount={trips?.length} onDelete={() => deleteCustomer(passenger)} />
          </ListGroup>
        )}
      </Screen>
      {passenger && isMerging && (
        <MergePicker
          duplicate={passenger}
          candidates={listDistinctRecords(passengers)}
          initialTarget={duplicate}
          getSubtitle={(candidate) => candidate.name && candidate.phone && formatPhone(candidate.phone)}
          onMerge={(target) => mergeCustomer(passenger, target)}
          onClose={() => setIsMerging(false)}
        />
      )}
    </FormProvider>
  );
}

export function PassengerEditorPage() {
  const { passengerId = null } = useRouteParams<'PassengerEditor'>();
  const passenger = usePassenger(passengerId);
  return passengerId !== null && !passenger ? (
    <UnavailableCustomerScreen />
  ) : (
    <PassengerForm passenger={passenger} />
  );
}
