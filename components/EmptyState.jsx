import { View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A centred icon, title and message. */
export function IconHeading({ icon, title, message }) {
  return (
    <View className="items-center gap-2">
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-card bg-tint">
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" headingLevel={2} className="max-w-full text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="w-full max-w-dialog text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** `action` holds the props of an optional Button. */
export function EmptyState({ action, ...headingProps }) {
  return (
    <Card className="gap-4 px-5 py-7">
      <IconHeading {...headingProps} />
      {action && <Button className="self-center" {...action} />}
    </Card>
  );
}
