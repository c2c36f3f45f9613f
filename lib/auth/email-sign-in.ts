import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an email address, like you@example.com.')),
});

export function useRequestCode(): UseMutationResult<unknown, Error, { email: string }> {
  const { publicApi } = useRuntime();
  return useMutation({ mutationFn: (body) => publicApi.POST('/auth/request-code', { body }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  const { publicApi, session } = useRuntime();
  return useMutation({
    mutationFn: async (body) =>
      session.saveCredentials(await readData(publicApi.POST('/auth/verify', { body }))),
  });
}
