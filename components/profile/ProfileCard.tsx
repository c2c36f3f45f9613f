import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { NameForm } from './NameForm';

export function ProfileCard(): ReactNode {
  const { displayName, email } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap={14}>
        <Avatar name={displayName} size={60} />
        <Column flex={1}>
          <Text variant="sheetTitle" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit name"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <Sheet title="Edit name" onClose={() => setIsEditing(false)}>
          <NameForm submitLabel="Save" onSaved={() => setIsEditing(false)} />
        </Sheet>
      )}
    </Card>
  );
}
