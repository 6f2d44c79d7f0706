import { ActivityIndicator } from 'react-native';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-fill bg-fill', tone: 'onfill' },
  secondary: { classes: 'border-line bg-card', tone: 'ink' },
  danger: { classes: 'border-overdue bg-page', tone: 'overdue' },
  text: { classes: 'border-transparent bg-transparent', tone: 'accent' },
};

const Spinner = ({ tone }) => <ActivityIndicator aria-hidden color={useColors()[tone]} />;

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact,
  isBusy,
  className = '',
  ...props
}) {
  const { classes, tone } = VARIANTS[variant];
  const sizeClasses = isCompact ? 'min-h-11 gap-1.5 px-3' : 'min-h-12 gap-2 px-5';
  const iconSize = isCompact ? 16 : 20;
  return (
    <Touchable
      aria-busy={isBusy}
      className={`max-w-full flex-row items-center justify-center rounded-control border py-2 ${sizeClasses} ${classes} ${className}`}
      {...props}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={isCompact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Touchable>
  );
}
