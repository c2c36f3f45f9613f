import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/contexts/ThemeContext';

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
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      gap={14}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <IconTile icon={icon} size={56} />
      <Column flex={1} gap={4}>
        <Text variant="section">{title}</Text>
        <Text variant="row" color="secondaryText">
          {description}
        </Text>
      </Column>
      <CheckCircle isChecked={isSelected} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 22, borderWidth: 1.5 },
  selectedCard: { borderColor: colors.buttonFill, backgroundColor: colors.card },
}));
