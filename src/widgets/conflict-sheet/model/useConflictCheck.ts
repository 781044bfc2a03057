import { useState } from 'react';

import {
  isActiveConflict,
  isTimed,
  listWorsenedConflicts,
  tripCollection,
  type Connection,
  type TimedTrip,
  type Trip,
} from '@/entities/trip';
import { useConnectionCheck } from '@/features/schedule';
import { useDeviceServices } from '@/shared/device';
import { useLocalStore } from '@/shared/storage';

interface ConflictReport {
  trip: TimedTrip;
  conflicts: Connection[];
  isNew: boolean;
}

export interface ConflictSheetProps {
  isOpen: boolean;
  /** Stays set while the sheet closes. */
  report: ConflictReport | null;
  onSaveAnyway: () => Promise<void>;
  onEdit: () => void;
}

/** `save` reports its own failure. */
type SaveAfterCheck = (trip: Trip, save: () => Promise<void>) => Promise<void>;

/**
 * `saveAfterCheck` saves at once unless `trip` would have a conflict that the stored trip with its id lacks, or
 * a worse one. Then the sheet asks first.
 */
export function useConflictCheck(): { saveAfterCheck: SaveAfterCheck; sheetProps: ConflictSheetProps } {
  const store = useLocalStore();
  const { haptics } = useDeviceServices();
  const listConnections = useConnectionCheck();
  const [report, setReport] = useState<ConflictReport | null>(null);
  const [pendingSave, setPendingSave] = useState<{ save: () => Promise<void> } | null>(null);

  const saveAfterCheck: SaveAfterCheck = async (trip, save) => {
    const storedTrip = store.getRecords(tripCollection).get(trip.id);
    const [storedConnections, connections] = await Promise.all([
      storedTrip ? listConnections(storedTrip) : [],
      listConnections(trip),
    ]);
    const conflicts = connections.filter((connection) => isActiveConflict(connection, Date.now()));
    if (!isTimed(trip) || listWorsenedConflicts(storedConnections, conflicts).length === 0) return save();
    haptics.play('warning');
    setReport({ trip, conflicts, isNew: !storedTrip });
    setPendingSave({ save });
  };

  async function saveAnyway(): Promise<void> {
    setPendingSave(null);
    await pendingSave?.save();
  }

  return {
    saveAfterCheck,
    sheetProps: {
      isOpen: pendingSave !== null,
      report,
      onSaveAnyway: saveAnyway,
      onEdit: () => setPendingSave(null),
    },
  };
}
