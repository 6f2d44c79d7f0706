import { View } from 'react-native';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { PageScrollView } from './PageScrollView';
import { SafeFrame } from './SafeFrame';

/** The layout of the screens outside the navigator: sign-in, the name prompt and the crash screen. */
export function CenteredPage({ title, message, children }) {
  return (
    <SafeFrame>
      <PageScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className="m-auto w-full max-w-dialog gap-4 px-5 py-8">
          <Logo size={56} />
          <View className="gap-1 py-2">
            <Text variant="eyebrow" tone="accent">
              Vestry
            </Text>
            <Text variant="title" headingLevel={1}>
              {title}
            </Text>
            <Text tone="muted" className="pt-1">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </PageScrollView>
    </SafeFrame>
  );
}
