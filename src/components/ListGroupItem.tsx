import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** One item of a virtualized list, drawn so that all items together look like a ListGroup. */
export function ListGroupItem({
  index,
  itemCount,
  children,
}: PropsWithChildren<{ index: number; itemCount: number }>) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-border bg-surface',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card border-b',
      )}
    >
      {index > 0 && <Divider className="mx-4" />}
      {children}
    </View>
  );
}
