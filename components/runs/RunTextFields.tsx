import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/ui/TextField';
import type { RunText } from '@/lib/runs/run-repository';

const runTextSchema = z.object({
  title: z.string().trim().min(1, 'Give your run a title.').max(60, 'Use 60 characters or fewer.'),
  notes: z.string().trim().max(2000, 'Use 2,000 characters or fewer.'),
});

export function useRunTextForm({ title, notes }: RunText): UseFormReturn<RunText> {
  return useForm({ resolver: zodResolver(runTextSchema), defaultValues: { title, notes } });
}

export function RunTitleField({ control }: { control: Control<RunText> }): ReactNode {
  return (
    <TextField
      control={control}
      name="title"
      label="Title"
      icon="create-outline"
      enterKeyHint="done"
    />
  );
}

export function RunNotesField({ control }: { control: Control<RunText> }): ReactNode {
  return (
    <TextField
      control={control}
      name="notes"
      label="Notes"
      placeholder="How did it feel?"
      multiline
    />
  );
}
