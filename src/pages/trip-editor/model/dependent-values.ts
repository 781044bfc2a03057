import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { findSourceByName, type Source, type Sources } from '@/entities/source';
import { estimateDurationMin } from '@/entities/trip';
import { getSourceDefaults } from '@/features/save-trip';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { formatMoneyInput, parseDecimal, parseMoney } from '@/shared/lib/money';
import { addDaysToKey, getDayStart } from '@/shared/lib/time';
import { isDeepEqual } from '@/shared/storage';

import { toTripTimes } from './form-times';
import { toTripAddresses, type FormPatch, type FormValues } from './form-values';

interface DependencyContext {
  sources: Sources;
  airportWaitMin: number;
}

export function findFormSource(
  { sourceId, sourceName }: Pick<FormValues, 'sourceId' | 'sourceName'>,
  sources: Sources,
): Source | undefined {
  return (
    resolveMergedRecord(sources, sourceId) ?? (sourceName ? findSourceByName(sources, sourceName) : undefined)
  );
}

/** Moving the trip to another day moves its drop-off and flight with it. */
function followPickupDay(previous: FormValues, next: FormValues): FormPatch {
  if (!previous.pickupDay || !next.pickupDay || previous.pickupDay === next.pickupDay) return {};
  const dayCount = differenceInCalendarDays(getDayStart(next.pickupDay), getDayStart(previous.pickupDay));
  return {
    ...(next.dropoffDay && { dropoffDay: addDaysToKey(next.dropoffDay, dayCount) }),
    ...(next.flightDay && { flightDay: null }),
  };
}

/** An estimate of another route is wrong, and an empty one is filled from the route on save. */
function followRoute(
  previous: FormValues,
  next: FormValues,
  { airportWaitMin }: DependencyContext,
): FormPatch {
  if (!isDeepEqual(toTripAddresses(previous), toTripAddresses(next)))
    return { estKm: '', estDurationMin: '' };
  if ((previous.direction === 'charter') !== (next.direction === 'charter')) return { estDurationMin: '' };

  const getWaitMin = (values: FormValues) =>
    estimateDurationMin({ ...toTripTimes(values), direction: values.direction }, 0, airportWaitMin);
  const durationMin = parseDecimal(next.estDurationMin);
  const addedWaitMin = getWaitMin(next) - getWaitMin(previous);
  if (durationMin === null || addedWaitMin === 0) return {};
  return { estDurationMin: durationMin + addedWaitMin > 0 ? String(durationMin + addedWaitMin) : '' };
}

function getSourceValues(values: FormValues, sources: Sources) {
  const source = findFormSource(values, sources);
  const defaults = source && getSourceDefaults(source, parseMoney(values.fare));
  return {
    paymentMethod: defaults?.paymentMethod ?? null,
    passengerPayableAmount: formatMoneyInput(defaults?.passengerPayableAmount ?? null),
    commissionAmount: formatMoneyInput(defaults?.commissionAmount ?? null),
  };
}

/** A value follows the source and the fare until the driver replaces it. A new source also fills empty ones. */
function followSource(previous: FormValues, next: FormValues, { sources }: DependencyContext): FormPatch {
  const isNewSource = previous.sourceId !== next.sourceId || previous.sourceName !== next.sourceName;
  if (!isNewSource && previous.fare === next.fare) return {};
  const previousValues = getSourceValues(previous, sources);
  const nextValues = getSourceValues(next, sources);
  const fields = (Object.keys(nextValues) as (keyof typeof nextValues)[]).filter(
    (field) =>
      next[field] !== nextValues[field] &&
      (next[field] === previousValues[field] || (isNewSource && !next[field])),
  );
  return Object.fromEntries(fields.map((field) => [field, nextValues[field]]));
}

/** `patch` together with the values that follow from it. */
export function addDependentValues(
  previous: FormValues,
  patch: FormPatch,
  context: DependencyContext,
): FormPatch {
  const dayPatch = { ...followPickupDay(previous, { ...previous, ...patch }), ...patch };
  const next = { ...previous, ...dayPatch };
  return { ...followRoute(previous, next, context), ...followSource(previous, next, context), ...dayPatch };
}
