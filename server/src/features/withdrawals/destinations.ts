import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { isValidIBAN } from 'ibantools';
import type { Config } from '../../config.js';
import { ApiError } from '../../http/api-error.js';
import type { Destination } from './schemas.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export function assertValidDestination(destination: Destination): void {
  if (destination.type !== 'bankAccount') return;
  const { accountNumber, bankCode } = destination;
  const isIban = /^[A-Z]{2}\d{2}/.test(accountNumber);
  if (isIban && !isValidIBAN(accountNumber)) {
    throw new ApiError('invalid_iban', 'destination.accountNumber fails the IBAN check');
  }
  if (!isIban && bankCode === '') {
    throw new ApiError('bank_code_required', 'destination.bankCode is required without an IBAN');
  }
}

/** Shows the last four characters, and never more than half of the value. */
export function maskDestination(destination: Destination): string {
  const [label, value] =
    destination.type === 'bankAccount'
      ? ['Bank account', destination.accountNumber]
      : ['Instant transfer', destination.key];
  return `${label} •••• ${value.slice(-Math.min(4, Math.floor(value.length / 2)))}`;
}

/** The result is bound to `withdrawalId`, so it cannot be moved to another withdrawal. */
export function encryptDestination(
  config: Config,
  withdrawalId: string,
  destination: Destination,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, config.PAYOUT_ENCRYPTION_KEY, iv).setAAD(
    Buffer.from(withdrawalId),
  );
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(destination)), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64');
}

export function decryptDestination(
  config: Config,
  withdrawalId: string,
  encryptedDestination: string,
): Destination {
  const bytes = Buffer.from(encryptedDestination, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    config.PAYOUT_ENCRYPTION_KEY,
    bytes.subarray(0, IV_BYTES),
  )
    .setAAD(Buffer.from(withdrawalId))
    .setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const plaintext = Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES)),
    decipher.final(),
  ]);
  return JSON.parse(plaintext.toString()) as Destination;
}
