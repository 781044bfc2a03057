import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** An outlined card with a divider between its children. */
export function ListGroup({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Card variant="outlined" isFlush className={clsx('px-3.5', className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
