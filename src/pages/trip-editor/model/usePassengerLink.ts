import { useMemo } from 'react';

import { usePassengers } from '@/entities/passenger';
import { getSaveContext, linkPassenger } from '@/features/save-trip';
import { parsePhone } from '@/shared/lib/phone';
import { useLocalStore } from '@/shared/storage';

import { useEditor, useFormValues } from './editor-context';

export const UNSAVED_PASSENGER_ID = 'unsaved-passenger';

/** The passenger that saving the form would link the trip to. Null while the phone number is invalid. */
export function usePassengerLink(): ReturnType<typeof linkPassenger> | null {
  const store = useLocalStore();
  const passengers = usePassengers();
  const { subject, region } = useEditor();
  const { passengerName, passengerPhone } = useFormValues('passengerName', 'passengerPhone');
  const { tripId, isStored } = subject;
  const { passengerId, passengerName: storedName } = subject.input;
  return useMemo(() => {
    const phone = parsePhone(passengerPhone, region);
    if (phone === null && passengerPhone.trim() !== '') return null;
    const name = passengerName.trim() || null;
    const isNameSaved = !isStored || name !== storedName;
    const fields = { passengerId, passengerPhone: phone, ...(isNameSaved && { passengerName: name }) };
    const context = { ...getSaveContext(store, () => UNSAVED_PASSENGER_ID), passengers };
    return linkPassenger(tripId, fields, context);
  }, [store, passengers, region, tripId, isStored, passengerId, storedName, passengerName, passengerPhone]);
}
