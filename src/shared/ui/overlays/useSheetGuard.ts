import { createContext, useContext, useEffect } from 'react';

export const ReportSheetChangesContext = createContext<((hasChanges: boolean) => void) | null>(null);

/**
 * While hasChanges is true, the enclosing Sheet cannot be swiped away, and asks before a tap outside or
 * Android's back button closes it.
 */
export function useSheetGuard(hasChanges: boolean): void {
  const reportChanges = useContext(ReportSheetChangesContext);
  if (!reportChanges) throw new Error('useSheetGuard must be called inside a Sheet');
  useEffect(() => {
    reportChanges(hasChanges);
    return () => reportChanges(false);
  }, [hasChanges, reportChanges]);
}
