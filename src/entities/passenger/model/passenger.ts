import { useDeviceServices } from '@/shared/device';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatPhone } from '@/shared/lib/phone';
import { defineCollection, selectRecords, useLocalState, useRecords } from '@/shared/storage';

export interface Passenger {
  id: string;
  /** Null when an order gave only a phone number. */
  name: string | null;
  /** E.164. */
  phone: string | null;
  notes: string | null;
  mergedIntoId: string | null;
  createdAt: number;
  updatedAt: number;
}

export type Passengers = ReadonlyMap<string, Passenger>;

export const passengerCollection = defineCollection<Passenger>(
  'passengers',
  {
    name: null,
    phone: null,
    notes: null,
    mergedIntoId: null,
  },
  // Only the passengers of recent trips load at launch.
  { getEndTime: () => 0, references: { mergedIntoId: 'passengers' } },
);

/** A phone number identifies a passenger; a name alone never does. */
export function findPassengerByPhone(passengers: Passengers, phone: string): Passenger | undefined {
  for (const passenger of passengers.values()) {
    if (passenger.phone === phone) return resolveMergedRecord(passengers, passenger.id);
  }
  return undefined;
}

/** Includes merged records, which `resolveMergedRecord` follows. */
export function usePassengers(): Passengers {
  return useRecords(passengerCollection);
}

export function usePassenger(passengerId: string | null): Passenger | undefined {
  return useLocalState((state) =>
    resolveMergedRecord(selectRecords(state, passengerCollection), passengerId),
  );
}

/** Returns a function that formats an E.164 number for the device's region. */
export function usePhoneFormatter(): (phone: string) => string {
  const { getLocale } = useDeviceServices();
  return (phone) => formatPhone(phone, getLocale().regionCode);
}
