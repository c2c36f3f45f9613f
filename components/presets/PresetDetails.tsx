import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRenamePreset, type Preset } from '@/lib/presets/queries';
import { BeforeAfter } from './BeforeAfter';

const nameFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(60, 'Use 60 characters or fewer.'),
});

function RenameSheet({ preset, onClose }: { preset: Preset; onClose: () => void }): ReactNode {
  const renamePreset = useRenamePreset(preset.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: preset.name },
  });
  const submitForm = handleSubmit((values) => renamePreset.mutate(values, { onSuccess: onClose }));
  return (
    <Sheet title="Rename preset" onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={renamePreset.error} />
      <Button label="Save" isBusy={renamePreset.isPending} onPress={submitForm} />
    </Sheet>
  );
}

export function PresetDetails({ preset }: { preset: Preset }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      {preset.preview ? (
        <BeforeAfter preview={preset.preview} />
      ) : (
        <Notice
          icon="image-outline"
          message="Put one of your photos on sale to see this preset on it."
        />
      )}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={preset.name}
          subtitle="Rename"
          onPress={() => setIsRenaming(true)}
        />
      </RowGroup>
      {preset.ignoredSettings.length > 0 && (
        <Card gap={10}>
          <Text variant="bodyStrong">These settings are left out</Text>
          <Row gap={6} wraps>
            {preset.ignoredSettings.map((setting) => (
              <Badge key={setting} label={setting} color="record" />
            ))}
          </Row>
        </Card>
      )}
      <Text variant="caption" color="secondaryText">
        {
          "A Lightroom preset comes out close to Lightroom's result, not identical. Your untouched upload is always kept."
        }
      </Text>
      {isRenaming && <RenameSheet preset={preset} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
