import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with dividers between its children. Virtualized lists use ListGroupItem instead. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider className="mx-4" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
