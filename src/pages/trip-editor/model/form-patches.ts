import type { Source } from '@/entities/source';
import { isAirportTrip, reverseDirection, type Stop } from '@/entities/trip';
import type { AirportLocation } from '@/features/place-search';

import type { FormPatch, FormValues } from './form-values';

/** Sets one end of the trip. An airport fills what is empty, and replaces the airport that it takes the place of. */
export function getAddressPatch(
  values: FormValues,
  field: 'origin' | 'destination',
  address: Stop | null,
  location: AirportLocation | null,
): FormPatch {
  if (!location) return { [field]: address };
  const direction = field === 'origin' ? 'from_airport' : 'to_airport';
  const isFlightEnd = !isAirportTrip(values) || values.direction === direction;
  const otherEnd = field === 'origin' ? values.destination : values.origin;
  if (!isFlightEnd && otherEnd !== null) return { [field]: address };

  const isReplacement = values.direction === direction && values[field] !== null;
  const airport = isReplacement ? location.airport : values.airport || location.airport;
  const knownTerminal = values.airport === '' || airport === values.airport ? values.terminal : '';
  const suggestedTerminal = airport === location.airport ? location.terminal : null;
  return {
    [field]: address,
    direction: values.direction ?? direction,
    airport,
    terminal: (isReplacement ? suggestedTerminal || knownTerminal : knownTerminal || suggestedTerminal) ?? '',
  };
}

export function getReversePatch({ origin, destination, stops, direction }: FormValues): FormPatch {
  return {
    origin: destination,
    destination: origin,
    stops: [...stops].reverse(),
    ...(isAirportTrip({ direction }) && { direction: reverseDirection(direction) }),
  };
}

export function getSourcePatch(source: Source | null): FormPatch {
  return { sourceId: source?.id ?? null, sourceType: source?.type ?? null, sourceName: source?.name ?? null };
}
