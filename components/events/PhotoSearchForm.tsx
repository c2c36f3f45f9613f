import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AlertMeCard } from '@/components/alerts/AlertMeCard';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { gaps } from '@/constants/layout';
import { bibFormSchema, parseBib } from '@/lib/photos/bibs';
import { BibField } from './BibField';

export function PhotoSearchForm({ eventId }: { eventId: string }): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bibFormSchema),
    defaultValues: { bib: '' },
  });
  const typedBib = parseBib(useWatch({ control, name: 'bib' }));
  const searchByBib = handleSubmit(({ bib }) => {
    Keyboard.dismiss();
    router.navigate(`/events/${eventId}/results?bib=${bib}`);
  });

  return (
    <>
      <Column gap={gaps.row}>
        <BibField control={control} onSubmit={searchByBib} />
        <Button label="Search by bib" icon="search" onPress={searchByBib} />
        <Button
          label="Search by selfie"
          icon="scan-outline"
          variant="outlined"
          onPress={() => router.navigate(`/events/${eventId}/selfie`)}
        />
        <Row justify="center">
          <IconLine
            icon="lock-closed-outline"
            text="Only this race is searched. Your selfie isn't kept."
          />
        </Row>
      </Column>
      <AlertMeCard eventId={eventId} bib={typedBib} />
    </>
  );
}
