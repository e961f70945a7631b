import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from '../Card/Card';
import { Divider } from '../Divider/Divider';

/** Rows in one card, with a hairline between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
