import { useScrollToTop } from 'expo-router';
import { use, useRef, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { gaps, gutters } from '@/constants/layout';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { FooterHeightContext } from '@/contexts/FooterHeightContext';
import { useRefreshControl } from './use-refresh-control';

interface ScrollContentProps {
  gutter?: number;
  gap?: number;
  topPadding?: number;
  onRefresh?: () => Promise<unknown>;
  onScroll?: (offsetY: number) => void;
  children: ReactNode;
}

/** Space below the focused field for its error text. */
const FIELD_CLEARANCE = 42;
/** Without a footer, this also shows a button that follows the field. */
const MIN_KEYBOARD_CLEARANCE = 120;

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard. */
export function ScrollContent({
  gutter = gutters.list,
  gap = gaps.section,
  topPadding = 8,
  onRefresh,
  onScroll,
  children,
}: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomInset() + gaps.section;
  const footerHeight = use(FooterHeightContext);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      testID="scroll-content"
      bottomOffset={Math.max(MIN_KEYBOARD_CLEARANCE, footerHeight + FIELD_CLEARANCE)}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{
        flexGrow: 1,
        gap,
        paddingHorizontal: gutter,
        paddingTop: topPadding,
        paddingBottom,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
