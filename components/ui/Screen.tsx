import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gaps, gutters } from '@/constants/layout';
import { BottomInsetContext, useBottomInset } from '@/contexts/BottomInsetContext';
import { FooterHeightContext } from '@/contexts/FooterHeightContext';
import { createThemedStyles, useThemeName } from '@/contexts/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. */
  header?: ReactNode;
  /** The main action. It stays above the home indicator, the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Draws dark content, such as a photo or a camera, under a light status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of every route: safe areas, status bar, offline banner and footer. */
export function Screen({ header, footer, isFullBleed = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const hasDarkTop = useThemeName() === 'dark' || isFullBleed;
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View testID="screen" style={[styles.screen, { paddingTop: isFullBleed ? 0 : topInset }]}>
      {isFocused && <StatusBar style={hasDarkTop ? 'light' : 'dark'} />}
      {header}
      {!isFullBleed && <OfflineBanner />}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={styles.body}>{children}</View>
        </FooterHeightContext>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView
          testID="screen-footer"
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          style={[styles.footer, { paddingBottom: bottomInset + 12 }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: gaps.row,
    paddingTop: 12,
    paddingHorizontal: gutters.list,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
