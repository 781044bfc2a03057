import type { Passengers } from '@/entities/passenger';
import type { Sources } from '@/entities/source';
import {
  getPaymentStatus,
  getPickupDay,
  getReceivable,
  isEarned,
  sumTrips,
  type Trip,
} from '@/entities/trip';
import { getFormatters, i18n } from '@/shared/i18n';
import { formatCsv, toCsvAmount, type CsvCell } from '@/shared/lib/csv';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatPhone } from '@/shared/lib/phone';
import { toDayKey } from '@/shared/lib/time';

interface ExportContext {
  passengers: Passengers;
  sources: Sources;
  currency: string;
  regionCode: string | null;
}

/** "2027-01-15 08:30" in the device's time zone, which spreadsheets read as a date. */
function formatLocalTime(instant: number | null): string | null {
  return instant === null ? null : `${toDayKey(instant)} ${getFormatters().formatTime(instant)}`;
}

function getScheduleCells(trip: Trip) {
  return {
    pickupDate: getPickupDay(trip),
    pickupAt: formatLocalTime(trip.pickupAt),
    dropoffAt: formatLocalTime(trip.dropoffAt),
    status: i18n.t(`trip:status.${trip.status}`),
    direction: trip.direction && i18n.t(`trip:direction.${trip.direction}`),
    originText: trip.originText,
    stops: trip.stops.map(({ text }) => text).join(' → '),
    destText: trip.destText,
    airport: trip.airport,
    terminal: trip.terminal,
    flightNo: trip.flightNo,
    flightAt: formatLocalTime(trip.flightAt),
  };
}

function getPartyCells(trip: Trip, { passengers, sources, regionCode }: ExportContext) {
  const passenger = resolveMergedRecord(passengers, trip.passengerId);
  const source = resolveMergedRecord(sources, trip.sourceId);
  const sourceType = source?.type ?? trip.sourceType;
  return {
    passengerName: passenger?.name ?? null,
    // The spaces of a formatted number keep a spreadsheet from dropping its leading zero.
    passengerPhone: passenger?.phone ? formatPhone(passenger.phone, regionCode) : null,
    paxCount: trip.paxCount,
    luggageCount: trip.luggageCount,
    childSeats: trip.childSeats,
    vehicleType: trip.vehicleType,
    specialNeeds: trip.specialNeeds,
    signText: trip.signText,
    sourceName: source?.name ?? trip.sourceName,
    sourceType: sourceType && i18n.t(`trip:sourceType.${sourceType}`),
  };
}

/** Empty unless the trip counts in Earnings, so that each column sums to the figure shown there. */
function getEarningsCells(trip: Trip) {
  const totals = isEarned(trip) ? sumTrips([trip]) : null;
  return {
    earnedFare: toCsvAmount(totals?.fare ?? null),
    totalCosts: toCsvAmount(totals?.costs ?? null),
    net: toCsvAmount(totals?.net ?? null),
  };
}

function getMoneyCells(trip: Trip, currency: string) {
  const paymentStatus = getPaymentStatus(trip);
  return {
    currency,
    ...getEarningsCells(trip),
    fare: toCsvAmount(trip.fare),
    costs: toCsvAmount(trip.costs),
    commissionAmount: toCsvAmount(trip.commissionAmount),
    commissionPaidAmount: toCsvAmount(trip.commissionPaidAmount),
    cancellationFee: toCsvAmount(trip.cancellationFee),
    passengerPayableAmount: toCsvAmount(trip.passengerPayableAmount),
    amountPaid: toCsvAmount(trip.amountPaid),
    receivable: toCsvAmount(getReceivable(trip)),
    paymentStatus: paymentStatus && i18n.t(`trip:paymentStatus.${paymentStatus}`),
    paymentMethod: trip.paymentMethod && i18n.t(`trip:paymentMethod.${trip.paymentMethod}`),
  };
}

function getRecordCells(trip: Trip) {
  return {
    estKm: trip.estKm,
    actualKm: trip.actualKm,
    estDurationMin: trip.estDurationMin,
    notes: trip.notes,
    orderText: trip.orderText,
    originLat: trip.originLat,
    originLng: trip.originLng,
    destLat: trip.destLat,
    destLng: trip.destLng,
    createdAt: formatLocalTime(trip.createdAt),
    updatedAt: formatLocalTime(trip.updatedAt),
    id: trip.id,
  };
}

/** One row per trip in pick-up order, with headers in the app's language. `trips` must not be empty. */
export function formatTripsCsv(trips: readonly Trip[], context: ExportContext): string {
  const rows = [...trips]
    .sort(
      (first, second) =>
        (first.pickupAt ?? Number.MAX_SAFE_INTEGER) - (second.pickupAt ?? Number.MAX_SAFE_INTEGER),
    )
    .map((trip) => ({
      ...getScheduleCells(trip),
      ...getPartyCells(trip, context),
      ...getMoneyCells(trip, context.currency),
      ...getRecordCells(trip),
    }));
  const columnNames = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number])[];
  const header = columnNames.map((name) => i18n.t(`csvExport:column.${name}`));
  return formatCsv([header, ...rows.map((row) => Object.values<CsvCell>(row))]);
}
