import { useState, type ReactNode } from 'react';
import { ProfileHeader } from '@/components/people/ProfileHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/contexts/AccountContext';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import { usePublicProfile } from '@/lib/people/queries';
import { AvatarEditor } from './AvatarEditor';
import { NameForm } from './NameForm';

export function ProfileCard(): ReactNode {
  const user = useUser();
  const profileQuery = usePublicProfile(user.id);
  const [isEditing, setIsEditing] = useState(false);
  useRefreshOnReturn(profileQuery.refetch);
  return (
    <>
      <ProfileHeader
        person={user}
        profile={profileQuery.data}
        subtitle={user.email}
        avatar={<AvatarEditor />}
        action={
          <IconButton
            icon="create-outline"
            accessibilityLabel="Edit name"
            onPress={() => setIsEditing(true)}
          />
        }
      />
      {isEditing && (
        <Sheet title="Edit name" onClose={() => setIsEditing(false)}>
          <NameForm submitLabel="Save" onSaved={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
