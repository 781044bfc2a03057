import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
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
  CustomerEditor,
  FormTextField,
  UnavailableCustomerScreen,
  useCustomerLabel,
  usePassengerTrips,
} from '@/features/customer-records';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { findDuplicateRecord } from '@/shared/lib/merge';
import { parsePhone } from '@/shared/lib/phone';
import { useAppNavigation, useRouteParams } from '@/shared/navigation';

import { createPassengerSchema, toFormValues } from '../model/passenger-form';

function useDuplicatePassenger(phone: string | null, ownId: string | undefined): Passenger | undefined {
  const passengers = usePassengers();
  return useMemo(
    () => (phone ? findDuplicateRecord(passengers, ownId, (other) => other.phone === phone) : undefined),
    [passengers, ownId, phone],
  );
}

function PassengerForm({ passenger }: { passenger: Passenger | undefined }) {
  const { t } = useTranslation('passenger', { keyPrefix: 'editor' });
  const navigation = useAppNavigation();
  const { regionCode } = useDeviceServices().getLocale();
  const passengers = usePassengers();
  const trips = usePassengerTrips(passenger?.id);
  const getLabel = useCustomerLabel();
  const formatPhone = usePhoneFormatter();
  const form = useForm({
    resolver: zodResolver(createPassengerSchema(regionCode)),
    defaultValues: toFormValues(passenger, regionCode),
  });
  const phoneText = useWatch({ control: form.control, name: 'phone' });
  const record = useDuplicatePassenger(parsePhone(phoneText, regionCode), passenger?.id);

  return (
    <FormProvider {...form}>
      <CustomerEditor
        title={t(passenger ? 'editTitle' : 'newTitle')}
        collection={passengerCollection}
        customer={passenger}
        identityField="phone"
        duplicate={record && { record, warning: t('duplicatePhone', { name: getLabel(record) }) }}
        tripCount={trips?.length}
        merge={{
          title: t('merge'),
          hint: t('mergeHint'),
          records: passengers,
          getSubtitle: ({ name, phone }) => name && phone && formatPhone(phone),
        }}
        onOpen={(passengerId) => navigation.replace('PassengerDetail', { passengerId })}
        renderFields={(phoneStatus) => (
          <>
            <FormTextField name="name" label={t('name')} icon="person-outline" autoCapitalize="words" />
            <ContactFields phoneStatus={phoneStatus} notesPlaceholder={t('notesPlaceholder')} />
          </>
        )}
      />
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
