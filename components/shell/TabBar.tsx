import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity } from '@/constants/colors';
import { FLOATING_SHADOW, TAB_BAR } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

const ICON_SIZE = 22;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <LinearGradient
        colors={[applyOpacity(colors.page, 0), colors.page, colors.page]}
        style={[styles.backdrop, { height: insets.bottom + TAB_BAR.bottomMargin + TAB_BAR.height }]}
      />
      <Row
        role="tablist"
        align="stretch"
        style={[styles.bar, { bottom: insets.bottom + TAB_BAR.bottomMargin }]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'mutedText';

          function selectTab(): void {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Fades out the content that scrolls beside and below the bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    paddingHorizontal: 6,
    borderRadius: TAB_BAR.radius,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, gap: 3, alignItems: 'center', justifyContent: 'center' },
}));
