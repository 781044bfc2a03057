import type { ReactNode } from 'react';

import type { Action } from '@/shared/ui';

export interface CustomerListProps {
  header: ReactNode;
  /** Trimmed. */
  query: string;
  addAction: Action;
}
