import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `isPlain` removes the border and background. */
export function IconButton({ icon, label, isPlain, ...props }) {
  const frameClasses = isPlain ? '' : 'border border-line bg-card';
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-control ${frameClasses}`}
      {...props}
    >
      <Icon name={icon} tone={isPlain ? 'muted' : 'accent'} />
    </Touchable>
  );
}
