import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised ListGroup. Give the list `ItemSeparatorComponent={null}`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  return (
    <View
      className={clsx(
        'border-x border-hairline bg-card px-3.5',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
