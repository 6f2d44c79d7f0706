import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Announcement } from './Announcement';

/** A one-line message. `action` holds the props of an optional Button. */
export function Notice({ icon, message, isError, action, onDismiss, className = '' }) {
  const borderClass = isError ? 'border-overdue' : 'border-line';
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control border bg-card pl-3.5 pr-1 ${borderClass} ${className}`}
    >
      <Icon name={isError ? 'alert-circle' : icon} tone={isError ? 'overdue' : 'muted'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <Announcement
          role={isError ? 'alert' : 'status'}
          variant="small"
          className="shrink grow basis-[6.5rem] py-2.5 pr-2"
        >
          {message}
        </Announcement>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
      {onDismiss && <IconButton isPlain icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}
