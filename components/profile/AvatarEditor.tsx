import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PROFILE_AVATAR_SIZE } from '@/components/people/ProfileHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { gaps, radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { usePickAvatar, useRemoveAvatar } from '@/lib/profile/queries';

export function AvatarEditor(): ReactNode {
  const styles = useStyles();
  const { displayName, avatarUrl } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const pickAvatar = usePickAvatar();
  const removeAvatar = useRemoveAvatar();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable aria-label="Change profile photo" onPress={() => setIsOpen(true)}>
        <Avatar name={displayName} url={avatarUrl} size={PROFILE_AVATAR_SIZE} />
        <View style={styles.badge}>
          <Icon name="camera" size={14} />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title="Profile photo" onClose={closeSheet}>
          <Column align="center" gap={12}>
            <Avatar name={displayName} url={avatarUrl} size={132} />
            <Text color="secondaryText" align="center">
              Everyone sees it beside your posts and comments.
            </Text>
          </Column>
          <ErrorNotice error={pickAvatar.error ?? removeAvatar.error} />
          <Column gap={gaps.row}>
            <Button
              label="Choose a photo"
              icon="images-outline"
              isBusy={pickAvatar.isPending}
              onPress={() => pickAvatar.mutate(undefined, { onSuccess: closeSheet })}
            />
            {avatarUrl ? (
              <Button
                label="Remove photo"
                variant="destructive"
                isBusy={removeAvatar.isPending}
                onPress={() => removeAvatar.mutate(undefined, { onSuccess: closeSheet })}
              />
            ) : null}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.card,
  },
}));
