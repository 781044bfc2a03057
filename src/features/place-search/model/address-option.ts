import type { Stop } from '@/entities/trip';
import type { PlaceKind } from '@/shared/api';

export interface AirportLocation {
  /** IATA code. */
  airport: string;
  terminal: string | null;
}

export interface AddressOption {
  address: Stop;
  kind: PlaceKind | 'home' | 'passenger' | 'past';
  /** The second line of the suggestion. */
  detail: string | null;
  airportLocation: AirportLocation | null;
}
