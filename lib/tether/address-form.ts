import { z } from 'zod';

/** Cameras display `192.168.001.002`, and the decimal keypad of many regions has only a comma. */
function normalizeAddress(text: string): string | null {
  return (
    text
      .replace(/\s/g, '')
      .replaceAll(',', '.')
      .replace(/\b0+(?=\d)/g, '') || null
  );
}

export const addressFormSchema = z.object({
  host: z
    .string()
    .transform(normalizeAddress)
    .pipe(z.ipv4('Enter four numbers with dots, such as 192.168.1.2').nullable()),
});
