import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import { useDiscardDraft } from '@/lib/posts/draft-queries';

/** Asks whether to keep the draft when the user leaves the composer. */
export function DraftGuard({ hasDraft }: { hasDraft: boolean }): ReactNode {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const leaveComposer = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Sheet title="Keep this draft?" onClose={() => setBlockedAction(null)}>
      <Text color="secondaryText">
        It stays on this phone, ready for the next time you start a post.
      </Text>
      <Column gap={gaps.row}>
        <Button label="Keep draft" onPress={leaveComposer} />
        <Button
          label="Discard"
          variant="destructive"
          isBusy={discardDraft.isPending}
          onPress={() => discardDraft.mutate(undefined, { onSuccess: leaveComposer })}
        />
      </Column>
    </Sheet>
  );
}
