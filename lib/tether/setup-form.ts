import { z } from 'zod';
import { tetherSessions, type TetherSetup } from '@/lib/database/schema/tether';

/** `wifi` is the camera's own network. With `hotspot`, the camera joins the phone or its router. */
export type ConnectionMode = 'cable' | 'wifi' | 'hotspot';

export type CameraSetup = Omit<TetherSetup, 'eventId' | 'eventName'>;

export function getConnectionMode({ link, host }: CameraSetup): ConnectionMode {
  return link === 'wifi' && host ? 'hotspot' : link;
}

/** Cameras display `192.168.001.002`, and the decimal keypad of many regions has only a comma. */
function normalizeAddress(text: string): string {
  return text
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replace(/\b0+(?=\d)/g, '');
}

const brandSchema = z.enum(tetherSessions.brand.enumValues);

/** Each mode validates only the fields that it shows. */
const fieldsSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('cable'), brand: brandSchema }),
  z
    .object({
      mode: z.literal('wifi'),
      brand: brandSchema,
      ssid: z.string().trim().max(32, 'A network name has 32 characters or fewer.'),
      passphrase: z
        .string()
        .trim()
        .regex(/^([ -~]{8,63})?$/, 'A Wi-Fi password has 8 to 63 characters, without accents.'),
    })
    .refine(({ ssid, passphrase }) => ssid !== '' || passphrase === '', {
      path: ['ssid'],
      message: 'Enter the name that the camera shows.',
    }),
  z.object({
    mode: z.literal('hotspot'),
    brand: brandSchema,
    host: z
      .string()
      .transform(normalizeAddress)
      .pipe(z.ipv4('Press “Find my camera”, or enter four numbers such as 192.168.1.2')),
  }),
]);

export const setupFormSchema = fieldsSchema.transform((fields): CameraSetup => {
  const setup = { brand: fields.brand, host: null, ssid: null, passphrase: null };
  switch (fields.mode) {
    case 'cable':
      return { ...setup, link: 'cable' };
    case 'wifi':
      return {
        ...setup,
        link: 'wifi',
        ssid: fields.ssid || null,
        passphrase: fields.passphrase || null,
      };
    case 'hotspot':
      return { ...setup, link: 'wifi', host: fields.host };
  }
});

export type SetupFormInput = z.input<typeof setupFormSchema>;

/** Has the fields of every mode, so that switching mode keeps what was typed. */
export function getSetupValues(lastSetup: CameraSetup | null): SetupFormInput {
  return {
    mode: lastSetup ? getConnectionMode(lastSetup) : 'cable',
    brand: lastSetup?.brand ?? 'canon',
    host: lastSetup?.host ?? '',
    ssid: lastSetup?.ssid ?? '',
    passphrase: lastSetup?.passphrase ?? '',
  };
}
