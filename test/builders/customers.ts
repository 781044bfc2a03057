import { passengerCollection, type Passenger } from '@/entities/passenger';
import { sourceCollection, type Source } from '@/entities/source';

export function buildPassenger(fields: Partial<Passenger> & { id: string }): Passenger {
  return { ...passengerCollection.defaults, createdAt: 0, updatedAt: 0, ...fields } as Passenger;
}

export function buildSource(fields: Partial<Source> & { id: string }): Source {
  return { ...sourceCollection.defaults, updatedAt: 0, ...fields } as Source;
}
