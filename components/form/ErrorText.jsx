import { Announcement } from '../status/Announcement';

export function ErrorText({ children, ...props }) {
  if (!children) return null;
  return (
    <Announcement role="alert" variant="label" tone="overdue" {...props}>
      {children}
    </Announcement>
  );
}
