import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RadioCard } from '@/components/ui/RadioCard';
import { Text } from '@/components/ui/Text';

interface RoleCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RoleCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: RoleCardProps): ReactNode {
  return (
    <RadioCard isSelected={isSelected} onPress={onPress}>
      <IconTile icon={icon} size={56} />
      <Column flex={1} gap={4}>
        <Text variant="section">{title}</Text>
        <Text variant="row" color="secondaryText">
          {description}
        </Text>
      </Column>
    </RadioCard>
  );
}
