import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleRow } from '@/components/presets/StyleRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconLine } from '@/components/ui/IconLine';
import { ErrorNotice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { OtherFailuresSection } from '@/components/uploads/OtherFailuresSection';
import { UploadSummaryCard } from '@/components/uploads/UploadSummaryCard';
import { tetherSessions, type TetherSetup } from '@/lib/database/schema/tether';
import { useStartTetherSession } from '@/lib/tether/hooks';
import {
  getSetupValues,
  setupFormSchema,
  type CameraSetup,
  type ConnectionMode,
  type SetupFormInput,
} from '@/lib/tether/setup-form';
import { BRAND_GUIDES, MODE_NAMES } from './camera-guides';
import { EventChooser } from './EventChooser';
import { LinkDiagram } from './LinkDiagram';
import { HotspotFields, WifiFields } from './NetworkFields';
import { SetupSteps } from './SetupSteps';

interface SetupFormProps {
  header: ReactNode;
  events: Option[];
  event: Option;
  lastSetup: TetherSetup | null;
}

const MODE_SEGMENTS: Segment<ConnectionMode>[] = [
  { value: 'cable', label: MODE_NAMES.cable, icon: 'link' },
  { value: 'wifi', label: MODE_NAMES.wifi, icon: 'wifi' },
  { value: 'hotspot', label: MODE_NAMES.hotspot, icon: 'radio-outline' },
];

export function SetupForm({ header, events, event, lastSetup }: SetupFormProps): ReactNode {
  const startSession = useStartTetherSession();
  const form = useForm<SetupFormInput, unknown, CameraSetup>({
    resolver: zodResolver(setupFormSchema),
    defaultValues: getSetupValues(lastSetup),
  });
  const [mode, brand] = useWatch({ control: form.control, name: ['mode', 'brand'] });
  const submitForm = form.handleSubmit((setup) =>
    startSession.mutate({ ...setup, eventId: event.value, eventName: event.title }),
  );

  function selectMode(nextMode: ConnectionMode): void {
    if (startSession.isError) startSession.reset();
    form.setValue('mode', nextMode);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={startSession.error} />
          <Button
            label="Connect camera"
            icon="camera"
            isBusy={startSession.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <HeroCard>
          <LinkDiagram link={mode === 'cable' ? 'cable' : 'wifi'} />
        </HeroCard>
        <EventChooser
          options={events}
          selectedOption={event}
          onSelect={(eventId) => router.setParams({ eventId })}
        />
        <UploadSummaryCard eventId={event.value} />
        <Section title="Connect by" variant="overline">
          <SegmentedControl
            accessibilityLabel="Connection"
            segments={MODE_SEGMENTS}
            value={mode}
            onChange={selectMode}
          />
          <FormProvider {...form}>
            {mode === 'wifi' && <WifiFields />}
            {mode === 'hotspot' && <HotspotFields />}
          </FormProvider>
        </Section>
        <Section title="Your camera" variant="overline">
          <Row wraps style={{ columnGap: 8 }}>
            {tetherSessions.brand.enumValues.map((value) => (
              <Chip
                key={value}
                label={BRAND_GUIDES[value].label}
                isSelected={value === brand}
                onPress={() => form.setValue('brand', value)}
              />
            ))}
          </Row>
          <SetupSteps brand={brand} mode={mode} />
          <IconLine
            icon="shield-checkmark-outline"
            text="Only new shots go on sale. Your card isn't changed."
          />
        </Section>
        <StyleRow />
        <OtherFailuresSection selectedEventId={event.value} />
      </ScrollContent>
    </Screen>
  );
}
