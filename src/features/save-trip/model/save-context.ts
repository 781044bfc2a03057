import type { Passengers } from '@/entities/passenger';
import type { Sources } from '@/entities/source';
import type { Trip } from '@/entities/trip';

/** The stored records that a save is computed against. */
export interface SaveContext {
  trips: ReadonlyMap<string, Trip>;
  passengers: Passengers;
  sources: Sources;
  /** While false, `trips` lacks older trips, so any passenger may have others. */
  isHistoryLoaded: boolean;
  createId: () => string;
}
