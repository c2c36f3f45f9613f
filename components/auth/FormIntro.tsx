import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps): ReactNode {
  return (
    <Column gap={16}>
      <IconTile icon={icon} size={52} />
      <Column gap={6}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
    </Column>
  );
}
