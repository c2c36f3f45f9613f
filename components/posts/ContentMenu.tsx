import { useState, type ReactNode } from 'react';
import { BlockSheet } from '@/components/people/BlockSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/contexts/AccountContext';
import type { Author } from '@/lib/people/queries';
import { useDeleteContent, type ContentReference } from '@/lib/posts/queries';
import { ReportSheet } from './ReportSheet';

interface ContentMenuProps {
  content: ContentReference;
  author: Author;
  /** The author of a post may also delete other people's comments on it. */
  isOnOwnPost?: boolean;
  onRemoved?: () => void;
}

const DELETION_MESSAGES = {
  post: "Its photos, likes and comments go with it. This can't be undone.",
  comment: "It's deleted for everyone. This can't be undone.",
};

/** The button and sheets that delete or report a post or comment, or block its author. */
export function ContentMenu({
  content,
  author,
  isOnOwnPost = false,
  onRemoved,
}: ContentMenuProps): ReactNode {
  const { contentType } = content;
  const isOwn = useUser().id === author.id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | 'report' | 'block' | null>(null);
  const deleteContent = useDeleteContent(content);
  const closeSheet = (): void => setOpenSheet(null);

  function handleRemoved(): void {
    closeSheet();
    onRemoved?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`Options for ${contentType} by ${author.displayName}`}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={`${isOwn ? 'Your' : 'This'} ${contentType}`} onClose={closeSheet}>
          <RowGroup>
            {!isOwn && (
              <ListRow
                icon="flag-outline"
                title={`Report ${contentType}`}
                onPress={() => setOpenSheet('report')}
              />
            )}
            {!isOwn && (
              <ListRow
                icon="ban-outline"
                iconColor="danger"
                title={`Block ${author.displayName}`}
                onPress={() => setOpenSheet('block')}
              />
            )}
            {(isOwn || isOnOwnPost) && (
              <ListRow
                icon="trash-outline"
                iconColor="danger"
                title={`Delete ${contentType}`}
                onPress={() => setOpenSheet('delete')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete this ${contentType}?`}
          message={DELETION_MESSAGES[contentType]}
          confirmLabel="Delete"
          isDestructive
          mutation={deleteContent}
          onConfirm={() => deleteContent.mutate(undefined, { onSuccess: handleRemoved })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet content={content} onReported={handleRemoved} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <BlockSheet person={author} onBlocked={handleRemoved} onClose={closeSheet} />
      )}
    </>
  );
}
