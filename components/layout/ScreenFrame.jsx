import { ErrorBanner } from '../status/ErrorBanner';
import { PageColumn } from './PageColumn';
import { SafeFrame } from './SafeFrame';
import { WhenFocused } from './WhenFocused';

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
