import type { PaymentMethod, SourceType } from '@/shared/api';
import type { DayKey } from '@/shared/lib/time';

export const TRIP_STATUSES = ['pending', 'confirmed', 'in_progress', 'completed', 'cancelled'] as const;
export const DIRECTIONS = ['to_airport', 'from_airport', 'charter', 'other'] as const;

export const MAX_DISTANCE_KM = 20_000;

export type TripStatus = (typeof TRIP_STATUSES)[number];
export type Direction = (typeof DIRECTIONS)[number];

export interface Stop {
  text: string;
  lat: number | null;
  lng: number | null;
}

/** Instants are epoch milliseconds. Amounts are integer hundredths of the account's currency. */
export interface TripFields {
  status: TripStatus;

  pickupAt: number | null;
  /** The pick-up day while `pickupAt` is unknown. */
  pickupDate: DayKey | null;
  dropoffAt: number | null;
  estDurationMin: number | null;

  direction: Direction | null;
  originText: string | null;
  originLat: number | null;
  originLng: number | null;
  destText: string | null;
  destLat: number | null;
  destLng: number | null;
  stops: Stop[];
  estKm: number | null;
  actualKm: number | null;

  airport: string | null;
  terminal: string | null;
  flightNo: string | null;
  /** The landing time of an arrival, or the take-off time of a departure. */
  flightAt: number | null;

  passengerId: string | null;
  paxCount: number | null;
  luggageCount: number | null;
  childSeats: number | null;
  vehicleType: string | null;
  specialNeeds: string | null;
  signText: string | null;
  notes: string | null;

  sourceId: string | null;
  sourceType: SourceType | null;
  sourceName: string | null;

  fare: number | null;
  costs: number | null;
  amountPaid: number | null;
  paymentMethod: PaymentMethod | null;
  /** The part of the fare that the driver collects from the passenger; null means all of it. */
  passengerPayableAmount: number | null;
  /** What the driver owes the source for this trip. */
  commissionAmount: number | null;
  commissionPaidAmount: number | null;
  cancellationFee: number | null;

  captureId: string | null;
  /** This order's lines of the original message. */
  orderText: string | null;
}

export interface Trip extends TripFields {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export const EMPTY_TRIP_FIELDS: TripFields = {
  status: 'pending',
  pickupAt: null,
  pickupDate: null,
  dropoffAt: null,
  estDurationMin: null,
  direction: null,
  originText: null,
  originLat: null,
  originLng: null,
  destText: null,
  destLat: null,
  destLng: null,
  stops: [],
  estKm: null,
  actualKm: null,
  airport: null,
  terminal: null,
  flightNo: null,
  flightAt: null,
  passengerId: null,
  paxCount: null,
  luggageCount: null,
  childSeats: null,
  vehicleType: null,
  specialNeeds: null,
  signText: null,
  notes: null,
  sourceId: null,
  sourceType: null,
  sourceName: null,
  fare: null,
  costs: null,
  amountPaid: null,
  paymentMethod: null,
  passengerPayableAmount: null,
  commissionAmount: null,
  commissionPaidAmount: null,
  cancellationFee: null,
  captureId: null,
  orderText: null,
};

/** A trip as an order or a form describes it, before its passenger is linked to a record. */
export interface TripInput extends TripFields {
  passengerName: string | null;
  passengerPhone: string | null;
}

export function isAirportTrip({ direction }: Pick<TripFields, 'direction'>): boolean {
  return direction === 'to_airport' || direction === 'from_airport';
}

export function reverseDirection(direction: Direction | null): Direction | null {
  if (direction === 'to_airport') return 'from_airport';
  return direction === 'from_airport' ? 'to_airport' : direction;
}

/** A trip that is not stored yet, for checking it against the schedule. */
export function createUnsavedTrip(id: string, fields: Partial<TripFields>): Trip {
  return { ...EMPTY_TRIP_FIELDS, ...fields, id, createdAt: 0, updatedAt: 0 };
}
