import { listMissingRequiredFields, type Trip } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';

/** Returns a function that opens the editor, with the missing fields highlighted if `isConfirmBlocked`. */
export function useEditorLink(trip: Trip, isConfirmBlocked = false): () => void {
  const navigation = useAppNavigation();
  const missingFields = isConfirmBlocked ? listMissingRequiredFields(trip) : undefined;
  return () => navigation.navigate('TripEditor', { mode: 'edit', tripId: trip.id, missingFields });
}
