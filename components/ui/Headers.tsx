import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  return (
    <Row gap={8} style={styles.tabHeader}>
      <Column flex={1}>
        <Text role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

export function StackHeader({
  title,
  subtitle,
  actions,
  onBack = navigateBack,
}: Partial<HeaderProps> & { onBack?: () => void }): ReactNode {
  return (
    <Row gap={8} style={styles.stackHeader}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant="header"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="metadata"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={8} justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 72,
    paddingLeft: gutters.header,
    paddingRight: gutters.list,
    paddingVertical: 10,
  },
  stackHeader: { paddingHorizontal: gutters.list, paddingVertical: 8 },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
