import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBanner } from './ErrorBanner';
import { PageScrollView } from './PageScrollView';
import { SyncStatus } from './SyncStatus';
import { WhenFocused } from './WhenFocused';

/** Centres its children within the page's margins and maximum width. */
export function PageColumn({ isWide, className = '', children }) {
  const widthClass = isWide ? 'max-w-wide' : 'max-w-page';
  return (
    <View className={`mx-auto w-full px-5 md:px-8 ${widthClass} ${className}`}>{children}</View>
  );
}

/** Keeps content clear of the status bar, the notch and, on Android, the keyboard. */
export function SafeFrame({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <View
        role="main"
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The non-scrolling part of a screen, with the error banner pinned to its top. */
export function ScreenFrame({ isWide, children }) {
  return (
    <SafeFrame>
      <PageColumn isWide={isWide}>
        <WhenFocused>
          <ErrorBanner className="my-2" />
        </WhenFocused>
      </PageColumn>
      {children}
    </SafeFrame>
  );
}

/** The top of a screen's scrolling content: its header, then the sync status. */
export function ScreenTop({ children }) {
  return (
    <>
      <View className="pb-4 pt-5 md:pt-8">{children}</View>
      <WhenFocused>
        <SyncStatus />
      </WhenFocused>
    </>
  );
}

/** A scrolling screen. `floatingButton` stays in its bottom corner. */
export function Screen({ header, isWide, floatingButton, children }) {
  return (
    <ScreenFrame isWide={isWide}>
      <PageScrollView>
        <PageColumn isWide={isWide} className="pb-24">
          <ScreenTop>{header}</ScreenTop>
          {children}
        </PageColumn>
      </PageScrollView>
      {floatingButton}
    </ScreenFrame>
  );
}
