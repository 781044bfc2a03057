import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RequiredField, TripInput } from '@/entities/trip';
import type { IncomingShare } from '@/shared/device';
import type { SourceType } from '@/shared/api';
import type { DayKey } from '@/shared/lib/time';

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  Earnings: undefined;
  Customers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** `day` prefills the date of a trip that is entered manually; `share` is input from another app. */
  Capture: { day?: DayKey; share?: IncomingShare };

  OrderReview: { captureId: string };

  TripEditor:
    | { mode: 'create'; prefill?: Partial<TripInput> }
    /** `missingFields` are highlighted after a blocked confirmation. */
    | { mode: 'edit'; tripId: string; missingFields?: RequiredField[] }
    /** With `isReview`, saving keeps the edits in the capture and returns to the order review. */
    | { mode: 'order'; captureId: string; orderIndex: number; isReview?: boolean };

  TripDetail: { tripId: string };

  PickupSign: { tripId: string };

  Drafts: undefined;

  Day: { day: DayKey };

  FitCheck: { day?: DayKey; pickupAt?: number };

  Search: undefined;

  Unpaid: { kind: 'due' | 'upcoming' };

  PassengerDetail: { passengerId: string };

  /** Without an id it adds a passenger. */
  PassengerEditor: { passengerId?: string };

  /** `month` is any day of the month to show first. */
  SourceDetail: { sourceId: string; month?: DayKey };

  /** Without an id it adds a source. */
  SourceEditor: { sourceId?: string };

  Statement: { sourceId: string; month: DayKey };

  /** With `month`, only the trips up to the end of that month start selected. */
  Settlement: { sourceId: string; month?: DayKey };

  /** The trips that have this source type, or none, and no source record. */
  UnlinkedTrips: { sourceType: SourceType | null };

  HomeAndCost: { isFirstRun: boolean };

  SyncStatus: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- extends React Navigation's declaration
    interface RootParamList extends StackRoutes {}
  }
}
