import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A signed media URL. Without one, the avatar shows the initials of `name`. */
  url?: string | null;
  size?: number;
  /** People are circles and clubs are squares. */
  shape?: 'circle' | 'square';
}

const FILL_COLORS: ColorName[] = ['buttonFill', 'distance', 'pace'];

function getInitials(name: string): string {
  const firstLetters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function getFillColor(name: string): ColorName {
  const checksum = sumBy([...name], (character) => character.charCodeAt(0));
  return FILL_COLORS[checksum % FILL_COLORS.length] ?? 'buttonFill';
}

export function Avatar({ name, url, size = 40, shape = 'circle' }: AvatarProps): ReactNode {
  const backgroundColor = useColors()[url ? 'card' : getFillColor(name)];
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.28),
  };
  const initials = getInitials(name);
  return (
    <Column aria-hidden align="center" justify="center" style={[frame, { backgroundColor }]}>
      {url ? (
        <RemoteImage url={url} style={frame} />
      ) : (
        <Text
          variant="header"
          color="buttonLabel"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials || <Icon name="footsteps" size={size * 0.45} color="buttonLabel" />}
        </Text>
      )}
    </Column>
  );
}
