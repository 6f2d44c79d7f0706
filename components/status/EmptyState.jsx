import { Button } from '../Button';
import { Card } from '../Card';
import { IconHeading } from './IconHeading';

/** `action` holds the props of an optional Button. */
export function EmptyState({ action, ...headingProps }) {
  return (
    <Card className="gap-4 px-5 py-7">
      <IconHeading {...headingProps} />
      {action && <Button className="self-center" {...action} />}
    </Card>
  );
}
