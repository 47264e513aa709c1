import clsx from 'clsx';

import { AppText } from './AppText';

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textMuted"
      className={clsx('pt-2', className)}
    >
      {children}
    </AppText>
  );
}
