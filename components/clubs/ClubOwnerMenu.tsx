import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteClub, type Club } from '@/lib/clubs/queries';
import { navigateBack } from '@/lib/navigation/navigate-back';

export function ClubOwnerMenu({ club }: { club: Club }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const deleteClub = useDeleteClub(club.id);
  const closeSheet = (): void => setOpenSheet(null);

  function openEditor(): void {
    closeSheet();
    router.navigate(`/clubs/${club.id}/edit`);
  }

  function handleDeleted(): void {
    closeSheet();
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Manage club"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title="Your club" onClose={closeSheet}>
          <RowGroup>
            <ListRow icon="create-outline" title="Edit club" onPress={openEditor} />
            <ListRow
              icon="trash-outline"
              iconColor="danger"
              title="Delete club"
              onPress={() => setOpenSheet('delete')}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this club?"
          message="It closes for every member. Their posts stay on their own profiles. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          mutation={deleteClub}
          onConfirm={() => deleteClub.mutate(undefined, { onSuccess: handleDeleted })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
