import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * A row of a ListCard, pressable if it has `onPress`. `leading` and `trailing` render inside the
 * pressable area. `action` is a separate control beside it.
 */
export function ListRow({ icon, leading, title, subtitle, tone, trailing, action, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <View className="flex-row items-center">
      <Container
        className="min-h-13 flex-1 flex-row items-center gap-3 rounded-card px-4 py-3"
        dataSet={{ insetFocus: true }}
        {...props}
      >
        {icon && <Icon name={icon} size={22} tone={tone ?? 'accent'} />}
        {leading}
        <View className="flex-1">
          <Text variant="medium" tone={tone}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Container>
      {action && <View className="max-w-[45%] py-1 pr-2">{action}</View>}
    </View>
  );
}
