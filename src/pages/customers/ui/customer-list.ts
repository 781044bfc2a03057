import type { ReactNode } from 'react';

import type { Action } from '@/shared/ui';

export interface CustomerListProps {
  header: ReactNode;
  query: string;
  addAction: Action;
}
