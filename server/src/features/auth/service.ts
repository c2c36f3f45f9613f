import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { signInCodes } from '../../db/schema/auth.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { computeHmac } from '../../security/tokens.js';
import { findOrCreateUser } from '../users/service.js';
import type { CodeVerification, SignInResult } from './schemas.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const CODE_LIMITS_PER_EMAIL: RateLimit[] = [
  { name: 'code-burst', maxRequestCount: 5, windowS: 15 * 60 },
  { name: 'code-daily', maxRequestCount: 20, windowS: 24 * 60 * 60 },
];

/** Generous, because the phones at a race share a few carrier addresses. */
export const SIGN_IN_LIMIT_PER_IP: RateLimit = {
  name: 'sign-in-ip',
  maxRequestCount: 3000,
  windowS: 5 * 60,
};

function hashCode(context: AppContext, email: string, code: string): string {
  return computeHmac(context.config, 'sign-in-code', `${email}\n${code}`);
}

async function sendCode(context: AppContext, email: string, code: string): Promise<void> {
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Splitframe code`,
      text: [
        `Your Splitframe sign-in code is ${code}.`,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    context.logger.error({ code: (error as NodeJS.ErrnoException).code }, 'Sending mail failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

export async function requestSignInCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await enforceRateLimit(context, SIGN_IN_LIMIT_PER_IP, ipAddress);
  for (const limit of CODE_LIMITS_PER_EMAIL) await enforceRateLimit(context, limit, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: DateTime.utc().plus({ minutes: CODE_LIFETIME_MINUTES }).toJSDate(),
  };
  await context.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  await sendCode(context, email, code);
}

/** Counts an attempt in one statement, so that concurrent guesses cannot exceed the limit. */
async function reserveAttempt(context: AppContext, email: string): Promise<boolean> {
  const { rowCount } = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    );
  return rowCount === 1;
}

async function consumeCode(context: AppContext, email: string, code: string): Promise<boolean> {
  const { rowCount } = await context.database
    .delete(signInCodes)
    .where(
      and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))),
    );
  return rowCount === 1;
}

export async function verifySignInCode(
  context: AppContext,
  { email, code }: CodeVerification,
  ipAddress: string,
): Promise<SignInResult> {
  await enforceRateLimit(context, SIGN_IN_LIMIT_PER_IP, ipAddress);
  const isValid =
    (await reserveAttempt(context, email)) && (await consumeCode(context, email, code));
  if (!isValid) throw new ApiError('invalid_code', 'The code is wrong or expired');
  return createSession(context, await findOrCreateUser(context, email));
}
