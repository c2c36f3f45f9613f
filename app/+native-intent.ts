import { AUTH_CALLBACK_PATH } from '@/lib/auth/social-sign-in';

/** On Android the social sign-in redirect also arrives as a deep link, which must not navigate. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(AUTH_CALLBACK_PATH)) return path;
  return initial ? '/' : null;
}
