import type { ReactNode } from 'react';
import { formatInteger } from '@/lib/format/counts';
import { Text } from './Text';

const VISIBLE_FROM_FRACTION = 0.9;

/** Appears as `text` nears `maxLength`. It counts code points, as the validation does. */
export function CharacterCount({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactNode {
  const { length } = [...text.trim()];
  if (length < maxLength * VISIBLE_FROM_FRACTION) return null;
  return (
    <Text variant="metadata" color={length > maxLength ? 'danger' : 'secondaryText'} align="right">
      {`${formatInteger(length)} / ${formatInteger(maxLength)}`}
    </Text>
  );
}
