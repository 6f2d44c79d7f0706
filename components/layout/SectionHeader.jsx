import { View } from 'react-native';
import { Text } from '../Text';

/** `trailing` is a string or an element, shown opposite the title. */
export function SectionHeader({ title, trailing, isFirst }) {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 px-0.5 pb-2.5 ${isFirst ? 'pt-2' : 'pt-6'}`}
    >
      <Text variant="eyebrow" tone="muted" headingLevel={2} className="shrink py-0.5">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="small" tone="muted" className="shrink">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}
