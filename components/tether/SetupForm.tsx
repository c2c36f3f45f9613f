import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleRow } from '@/components/presets/StyleRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconLine } from '@/components/ui/IconLine';
import type { Option } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { UploadSummaryCard } from '@/components/uploads/UploadSummaryCard';
import { tetherSessions, type TetherSetup } from '@/lib/database/schema/tether';
import { addressFormSchema } from '@/lib/tether/address-form';
import { useStartTetherSession } from '@/lib/tether/hooks';
import { BRAND_GUIDES } from './camera-guides';
import { EventChooser } from './EventChooser';
import { LinkDiagram } from './LinkDiagram';
import { SetupSteps } from './SetupSteps';

interface SetupFormProps {
  header: ReactNode;
  events: Option[];
  event: Option;
  lastSetup: TetherSetup | null;
}

const LINK_SEGMENTS: Segment<TetherSetup['link']>[] = [
  { value: 'cable', label: 'Cable', icon: 'link' },
  { value: 'wifi', label: 'Wi-Fi', icon: 'wifi' },
];

export function SetupForm({ header, events, event, lastSetup }: SetupFormProps): ReactNode {
  const startSession = useStartTetherSession();
  const [link, setLink] = useState(lastSetup?.link ?? 'cable');
  const [brand, setBrand] = useState(lastSetup?.brand ?? 'canon');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { host: lastSetup?.host ?? '' },
  });

  function connectCamera({ host }: Pick<TetherSetup, 'host'>): void {
    startSession.mutate({ eventId: event.value, eventName: event.title, link, brand, host });
  }

  const submitForm =
    link === 'wifi' ? handleSubmit(connectCamera) : () => connectCamera({ host: null });
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Connect camera"
          icon="camera"
          isBusy={startSession.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <HeroCard>
          <LinkDiagram link={link} />
        </HeroCard>
        <EventChooser
          options={events}
          selectedOption={event}
          onSelect={(eventId) => router.setParams({ eventId })}
        />
        <UploadSummaryCard eventId={event.value} />
        <Section title="Your camera" variant="overline">
          <SegmentedControl
            accessibilityLabel="Connection"
            segments={LINK_SEGMENTS}
            value={link}
            onChange={setLink}
          />
          <Row wraps style={{ columnGap: 8 }}>
            {tetherSessions.brand.enumValues.map((value) => (
              <Chip
                key={value}
                label={BRAND_GUIDES[value].label}
                isSelected={value === brand}
                onPress={() => setBrand(value)}
              />
            ))}
          </Row>
          <SetupSteps brand={brand} link={link} />
          <IconLine
            icon="shield-checkmark-outline"
            text="Only new shots go on sale. Your card isn't changed."
          />
        </Section>
        {link === 'wifi' && (
          <TextField
            control={control}
            name="host"
            label="Camera's IP address (optional)"
            hint="Needed only if the camera has joined your hotspot or a router."
            placeholder="Found automatically"
            keyboardType="decimal-pad"
            autoComplete="off"
          />
        )}
        <StyleRow />
      </ScrollContent>
    </Screen>
  );
}
