import { PageColumn } from './PageColumn';
import { PageScrollView } from './PageScrollView';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTop } from './ScreenTop';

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
