import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Schemas } from '@/lib/api/types';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useSetting } from '@/lib/settings/use-setting';
import { useUpdateUser } from './queries';

export type Mode = Schemas['Role'];

/** Returns whose tabs to show: the mode last chosen on this phone, if the user has that role. */
export function useMode(): Mode {
  const { roles } = useUser();
  const [preferredMode] = useSetting('preferredMode');
  return roles.includes(preferredMode) ? preferredMode : (roles[0] ?? 'runner');
}

/** Needs the network only the first time, when the account gains the role. */
export function useSwitchMode(): UseMutationResult<void, Error, Mode> {
  const { roles } = useUser();
  const [, setPreferredMode] = useSetting('preferredMode');
  const updateUser = useUpdateUser();
  return useMutation({
    async mutationFn(mode) {
      if (!roles.includes(mode)) await updateUser.mutateAsync({ roles: [...roles, mode] });
      setPreferredMode(mode);
    },
    onError: showErrorBanner,
  });
}

/** Selects photographer mode, for a screen that leads to its tabs and that a link can open in runner mode. */
export function usePhotographerMode(): void {
  const { settings } = useRuntime();
  useEffect(() => void settings.setState({ preferredMode: 'photographer' }), [settings]);
}
