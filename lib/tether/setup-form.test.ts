import { getSetupValues, setupFormSchema } from './setup-form';

function parseForm(fields) {
  return setupFormSchema.safeParse({ ...getSetupValues(null), ...fields });
}

it.each([
  [' 192.168.1.2 ', '192.168.1.2'],
  ['192.168.001.020', '192.168.1.20'],
  ['10,0,0,100', '10.0.0.100'],
])('reads the address "%s" as %s', (host, expectedHost) => {
  expect(parseForm({ mode: 'hotspot', host }).data.host).toBe(expectedHost);
});

it.each(['', '192.168.1', '192.168.1.256', 'camera'])('rejects the address "%s"', (host) => {
  expect(parseForm({ mode: 'hotspot', host }).error.issues[0].message).toContain('four numbers');
});

it('drops an address that was typed before switching to the camera’s own network', () => {
  expect(parseForm({ mode: 'wifi', host: '172.20.10.4' }).data.host).toBeNull();
});

it('trims the network name and the passphrase', () => {
  expect(parseForm({ mode: 'wifi', ssid: 'EOS R6 ', passphrase: ' 12345678' }).data).toMatchObject({
    ssid: 'EOS R6',
    passphrase: '12345678',
  });
});

it.each(['1234567', 'pässwörter'])('rejects the passphrase "%s"', (passphrase) => {
  const { error } = parseForm({ mode: 'wifi', ssid: 'EOS R6', passphrase });

  expect(error.issues[0].path).toEqual(['passphrase']);
});

it('rejects a passphrase without a network name', () => {
  const { error } = parseForm({ mode: 'wifi', passphrase: '12345678' });

  expect(error.issues[0].path).toEqual(['ssid']);
});
