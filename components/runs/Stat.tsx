import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { LARGE_TEXT_MAX_SCALE, type TextVariant } from '@/constants/typography';
import type { Measure } from '@/lib/runs/format';

interface MeasureTextProps extends Partial<Measure> {
  variant?: Extract<TextVariant, 'timer' | 'heroStat' | 'liveStat' | 'stat' | 'price'>;
  color?: ColorName;
}

/** A large numeral followed by its small unit. It shrinks rather than wraps. */
export function MeasureText({ value, unit, variant = 'stat', color }: MeasureTextProps): ReactNode {
  const isLarge = variant === 'timer' || variant === 'heroStat';
  return (
    <Row align="baseline" gap={isLarge ? 5 : 3} style={styles.measure}>
      <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {unit ? (
        <Text
          variant={isLarge ? 'header' : 'label'}
          color="secondaryText"
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          style={styles.unit}
        >
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}

interface StatProps extends MeasureTextProps {
  label: string;
  align?: 'flex-start' | 'center';
}

/** A labelled figure. In a `Row`, centred figures get equal widths, so that live values stay put. */
export function Stat({ label, align = 'flex-start', ...measure }: StatProps): ReactNode {
  return (
    <Column
      style={align === 'center' ? styles.equalWidth : styles.contentWidth}
      align={align}
      accessible
      aria-label={`${label}: ${measure.value} ${measure.unit ?? ''}`.trim()}
    >
      <MeasureText {...measure} />
      <Text variant="caption" color="secondaryText" align={align === 'center' ? align : undefined}>
        {label}
      </Text>
    </Column>
  );
}

/** A row of left-aligned figures that wraps when large text leaves no room. */
export function StatGroup({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <Row gap={12} align="flex-start" wraps style={style}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1, paddingHorizontal: 4 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  measure: { maxWidth: '100%' },
  unit: { flexShrink: 0 },
});
