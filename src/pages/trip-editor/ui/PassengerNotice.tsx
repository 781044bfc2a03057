import { usePassengers } from '@/entities/passenger';
import { useTranslation } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { UNSAVED_PASSENGER_ID, usePassengerLink } from '../model/usePassengerLink';

/** Says whose trip this becomes whenever that is not simply the passenger it already has. */
export function PassengerNotice() {
  const { t } = useTranslation(['editor', 'trip']);
  const passengers = usePassengers();
  const { subject, changeValues } = useEditor();
  const { passengerName, signText } = useFormValues('passengerName', 'signText');
  const { input, isStored } = subject;
  const link = usePassengerLink();
  if (!link?.passengerId) return null;

  if (link.passengerId === UNSAVED_PASSENGER_ID) {
    if (input.passengerId === null) return null;
    const name = input.passengerName ?? t('trip:unknownPassenger');
    return <Banner icon="person-add-outline" message={t('passenger.new', { name })} />;
  }
  const passenger = passengers.get(link.passengerId);
  const name = passenger?.name;
  const isUnchanged = isStored && link.passengerFields && input.passengerId !== null;
  if (!name || isUnchanged) return null;

  const isNameOnSign = link.unusedName && signText.trim() === '';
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
