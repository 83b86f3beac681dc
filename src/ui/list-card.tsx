import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './card';
import { Separator } from './separator';

type ListCardProps = { children: ReactNode; separatorInset?: number };

/** A card with a separator between its rows. */
export function ListCard({ children, separatorInset }: ListCardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Separator inset={separatorInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
