import type { ReactNode } from 'react';
import { useColors } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import { Text } from './Text';

function getInitials(name: string): string {
  const firstLetters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const backgroundColor = useColors().buttonFill;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text
        variant="header"
        color="buttonLabel"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
