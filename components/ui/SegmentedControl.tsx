import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <Row align="stretch" role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'buttonLabel' : 'secondaryText';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {segment.icon && <Icon name={segment.icon} size={17} color={color} />}
            <Text
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconTile,
  },
  selectedSegment: { backgroundColor: colors.buttonFill },
}));
