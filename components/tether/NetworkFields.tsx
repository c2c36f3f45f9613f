import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { useCameraSearch } from '@/lib/tether/hooks';
import type { SetupFormInput } from '@/lib/tether/setup-form';

/** The keyboard must not change a letter's case, a dash or a quote. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} as const;

/** The camera's own network, in the enclosing `FormProvider`. */
export function WifiFields(): ReactNode {
  const { control } = useFormContext<SetupFormInput>();
  return (
    <>
      <TextField
        control={control}
        name="ssid"
        label="Camera's network name"
        icon="wifi"
        {...VERBATIM_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="passphrase"
        label="Password"
        icon="key-outline"
        hint="Leave both empty if you have joined it in this phone's settings."
        {...VERBATIM_INPUT_PROPS}
      />
    </>
  );
}

function describeSearchResult(cameraCount: number): string {
  if (cameraCount === 0)
    return 'No camera found. Check that it has joined the network. On an iPhone, allow Local Network for Splitframe in Settings.';
  return cameraCount === 1
    ? 'Found a camera. Check that it shows the same address.'
    : `Found ${cameraCount} cameras. Pick the address that yours shows.`;
}

/** The camera's address on a hotspot or router, in the enclosing `FormProvider`. */
export function HotspotFields(): ReactNode {
  const { control, setValue } = useFormContext<SetupFormInput>();
  const selectedHost = useWatch({ control, name: 'host' });
  const search = useCameraSearch();
  const hosts = search.data;
  const resultText = hosts && describeSearchResult(hosts.length);
  useAnnouncement(resultText);

  function selectHost(host: string): void {
    setValue('host', host, { shouldValidate: true });
  }

  function selectOnlyHost([firstHost, secondHost]: string[]): void {
    if (firstHost && !secondHost) selectHost(firstHost);
  }

  return (
    <>
      <Button
        label={search.isPending ? 'Searching…' : 'Find my camera'}
        icon="search"
        variant="tinted"
        isBusy={search.isPending}
        onPress={() => search.mutate(undefined, { onSuccess: selectOnlyHost })}
      />
      <ErrorNotice error={search.error} />
      {resultText ? (
        <Notice message={resultText} color={hosts.length > 0 ? 'accent' : 'record'} />
      ) : null}
      {hosts && hosts.length > 1 && (
        <Row wraps style={{ columnGap: 8 }}>
          {hosts.map((host) => (
            <Chip
              key={host}
              label={host}
              icon="camera"
              isSelected={host === selectedHost}
              onPress={() => selectHost(host)}
            />
          ))}
        </Row>
      )}
      <TextField
        control={control}
        name="host"
        label="Camera's IP address"
        keyboardType="decimal-pad"
        autoComplete="off"
      />
    </>
  );
}
