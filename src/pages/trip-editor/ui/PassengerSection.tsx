import { useMemo } from 'react';

import { usePassengers } from '@/entities/passenger';
import { getSaveContext, linkPassenger } from '@/features/save-trip';
import { useTranslation } from '@/shared/i18n';
import { parsePhone } from '@/shared/lib/phone';
import { useLocalStore } from '@/shared/storage';
import { Banner, ListGroup, SectionTitle } from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { FormStepper, FormTextField } from './FormFields';

const PREVIEW_ID = 'unsaved-passenger';

/** Says whose trip this becomes whenever that is not simply the passenger it already has. */
function PassengerNotice() {
  const { t } = useTranslation(['editor', 'trip']);
  const store = useLocalStore();
  const passengers = usePassengers();
  const { subject, region, changeValues } = useEditor();
  const values = useFormValues('passengerName', 'passengerPhone', 'signText');
  const { tripId, input, isStored } = subject;
  const { passengerName, passengerPhone } = values;
  const link = useMemo(() => {
    const phone = parsePhone(passengerPhone, region);
    if (phone === null && passengerPhone.trim() !== '') return null;
    const name = passengerName.trim() || null;
    const isNameSaved = !isStored || name !== input.passengerName;
    const fields = {
      passengerId: input.passengerId,
      passengerPhone: phone,
      ...(isNameSaved && { passengerName: name }),
    };
    return linkPassenger(tripId, fields, { ...getSaveContext(store, () => PREVIEW_ID), passengers });
  }, [
    store,
    passengers,
    region,
    tripId,
    isStored,
    input.passengerId,
    input.passengerName,
    passengerName,
    passengerPhone,
  ]);
  if (!link?.passengerId) return null;

  if (link.passengerId === PREVIEW_ID) {
    if (input.passengerId === null) return null;
    const name = input.passengerName ?? t('trip:unknownPassenger');
    return <Banner icon="person-add-outline" message={t('passenger.new', { name })} />;
  }
  const passenger = passengers.get(link.passengerId);
  const name = passenger?.name;
  const isUnchanged = isStored && link.passengerFields && input.passengerId !== null;
  if (!name || isUnchanged) return null;

  const isNameOnSign = link.unusedName && values.signText.trim() === '';
  return (
    <Banner
      icon="person-circle-outline"
      tone={link.unusedName ? 'warning' : 'accent'}
      title={t(link.unusedName ? 'passenger.phoneOwner' : 'passenger.known', { name })}
      message={
        isNameOnSign ? t('passenger.nameOnSign', { name: link.unusedName! }) : (passenger.notes ?? undefined)
      }
      action={
        passengerName.trim() === name
          ? undefined
          : { label: t('passenger.useName'), onPress: () => changeValues({ passengerName: name }) }
      }
    />
  );
}

export function PassengerSection() {
  const { t } = useTranslation('editor');
  return (
    <>
      <SectionTitle title={t('section.passenger')} />
      <ListGroup>
        <FormStepper name="paxCount" />
        <FormStepper name="luggageCount" />
        <FormStepper name="childSeats" />
      </ListGroup>
      <FormTextField name="passengerName" icon="person-outline" autoCapitalize="words" autoCorrect={false} />
      <FormTextField name="passengerPhone" icon="call-outline" inputMode="tel" />
      <PassengerNotice />
    </>
  );
}
