import { Children, Fragment } from 'react';
import { Card } from '../Card';
import { Divider } from './Divider';

/** A Card with a Divider between its children. */
export function ListCard({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
