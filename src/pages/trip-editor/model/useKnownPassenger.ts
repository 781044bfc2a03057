import { useMemo } from 'react';

import { findPassengerByPhone, usePassenger, usePassengers, type Passenger } from '@/entities/passenger';
import { parsePhone } from '@/shared/lib/phone';

import { useEditor, useFormValues } from './editor-context';

/** The saved passenger with the form's phone number, or without a number the one that the trip is linked to. */
export function useKnownPassenger(): Passenger | undefined {
  const { region, subject } = useEditor();
  const { passengerPhone } = useFormValues('passengerPhone');
  const passengers = usePassengers();
  const linkedPassenger = usePassenger(subject.input.passengerId);
  return useMemo(() => {
    const phone = parsePhone(passengerPhone, region);
    if (phone === (linkedPassenger?.phone ?? null)) return linkedPassenger;
    return phone === null ? undefined : findPassengerByPhone(passengers, phone);
  }, [passengers, linkedPassenger, passengerPhone, region]);
}
