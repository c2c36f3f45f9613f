import { addressFormSchema } from './address-form';

it.each([
  [' 192.168.1.2 ', '192.168.1.2'],
  ['192.168.001.020', '192.168.1.20'],
  ['10,0,0,100', '10.0.0.100'],
  ['  ', null],
])('reads the address "%s" as %s', (text, expectedHost) => {
  expect(addressFormSchema.parse({ host: text }).host).toBe(expectedHost);
});

it.each(['192.168.1', '192.168.1.256', 'camera'])('rejects the address "%s"', (host) => {
  expect(addressFormSchema.safeParse({ host }).error.issues[0].message).toContain('four numbers');
});
