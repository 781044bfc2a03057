import {
  getBilledAmount,
  getPassengerPart,
  getSourceBalance,
  isClosed,
  isEarned,
  type Trip,
} from '@/entities/trip';
import { splitByMonth, sumBalance } from '@/features/customer-records';
import type { DayKey } from '@/shared/lib/time';

export const AMOUNT_NAMES = ['fare', 'passengerPart', 'commission', 'settled'] as const;

/** Signed in the driver's favour, so that the amounts in AMOUNT_NAMES add up to `balance`. */
export type Amounts = Record<(typeof AMOUNT_NAMES)[number] | 'balance', number>;

export interface StatementLine extends Amounts {
  trip: Trip;
}

export interface Statement {
  month: DayKey;
  /** The completed trips and cancellation fees of the month. */
  lines: StatementLine[];
  totals: Amounts;
  /** What is still unsettled from earlier months. */
  carriedBalance: number;
  closingBalance: number;
  /** The trips of the month that are neither completed nor cancelled, and so are not in `lines`. */
  openTrips: Trip[];
}

function buildLine(trip: Trip): StatementLine {
  const fare = getBilledAmount(trip) ?? 0;
  // Subtracting from 0 avoids the negative zero that negation gives.
  const passengerPart = 0 - getPassengerPart(trip);
  const commission = trip.status === 'completed' ? 0 - (trip.commissionAmount ?? 0) : 0;
  const balance = getSourceBalance(trip);
  return {
    trip,
    fare,
    passengerPart,
    commission,
    settled: balance - (fare + passengerPart + commission),
    balance,
  };
}

function sumLines(lines: readonly StatementLine[]): Amounts {
  const sumColumn = (name: keyof Amounts) => lines.reduce((sum, line) => sum + line[name], 0);
  return {
    fare: sumColumn('fare'),
    passengerPart: sumColumn('passengerPart'),
    commission: sumColumn('commission'),
    settled: sumColumn('settled'),
    balance: sumColumn('balance'),
  };
}

/** `trips` are all the trips of one source, oldest first. */
export function buildStatement(trips: readonly Trip[], month: DayKey): Statement {
  const { earlierTrips, monthTrips } = splitByMonth(trips, month);
  const lines = monthTrips.filter(isEarned).map(buildLine);
  const totals = sumLines(lines);
  const carriedBalance = sumBalance(earlierTrips).balance;
  const openTrips = monthTrips.filter((trip) => !isClosed(trip));
  return { month, lines, totals, carriedBalance, closingBalance: carriedBalance + totals.balance, openTrips };
}
