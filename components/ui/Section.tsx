import type { ReactNode } from 'react';
import { gaps } from '@/constants/layout';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** `overline` is the small green heading of settings groups. */
  variant?: 'section' | 'overline';
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, variant = 'section', action, children }: SectionProps): ReactNode {
  return (
    <Column gap={gaps.row}>
      <Row justify="space-between" wraps style={{ columnGap: 12 }}>
        <Text role="heading" variant={variant} color={variant === 'overline' ? 'accent' : 'text'}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
