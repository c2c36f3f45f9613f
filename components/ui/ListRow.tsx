import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { playHaptic } from '@/lib/feedback/haptics';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon tile, for example with an avatar or a thumbnail. */
  leading?: ReactNode;
}

function RowContent({ title, subtitle, icon, iconColor, leading }: RowContentProps): ReactNode {
  return (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong" color={iconColor === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a row that can be pressed; null removes it. */
  trailing?: ReactNode;
}

/** A row of a `RowGroup`. */
export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="mutedText" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a `RowGroup` that is one switch: a tap anywhere on it toggles it. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={toggleSwitch}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
