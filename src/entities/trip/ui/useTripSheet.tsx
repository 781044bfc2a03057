import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/shared/ui';

import type { Trip } from '../model/trip';
import { useTrip } from '../model/trip-store';
import { useTripSummaryFormatter } from './trip-formatters';

interface TripSheetOptions extends Pick<ComponentProps<typeof Sheet>, 'title' | 'icon' | 'tone'> {
  /** The sheet closes once this is false, as after a change on another phone. */
  isAvailable: (trip: Trip) => boolean;
  renderForm: (trip: Trip, closeSheet: () => void) => ReactNode;
}

/** A sheet that holds a form about one stored trip. Render `sheet` once, outside any list. */
export function useTripSheet({ isAvailable, renderForm, ...heading }: TripSheetOptions): {
  openSheet: (trip: Trip) => void;
  sheet: ReactNode;
} {
  const formatSummary = useTripSummaryFormatter();
  const [{ openedTrip, isOpen }, setState] = useState<{ openedTrip?: Trip; isOpen: boolean }>({
    isOpen: false,
  });
  const storedTrip = useTrip(openedTrip?.id);
  const closeSheet = () => setState((state) => ({ ...state, isOpen: false }));
  if (isOpen && !(storedTrip && isAvailable(storedTrip))) closeSheet();

  // A closing sheet stays on screen: it keeps its figures, and ignores a second tap that would save again.
  const trip = isOpen ? storedTrip : openedTrip;
  const sheet = trip && (
    <Sheet {...heading} subtitle={formatSummary(trip)} isOpen={isOpen} onClose={closeSheet}>
      <View className="gap-3" style={{ pointerEvents: isOpen ? 'auto' : 'none' }}>
        {renderForm(trip, closeSheet)}
      </View>
    </Sheet>
  );
  return { openSheet: (selectedTrip) => setState({ openedTrip: selectedTrip, isOpen: true }), sheet };
}
