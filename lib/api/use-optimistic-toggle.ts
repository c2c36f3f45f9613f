import { useMutation } from '@tanstack/react-query';
import { showErrorBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';

export interface OptimisticToggle {
  isOn: boolean;
  toggleValue: () => void;
}

/**
 * Shows a change at once, and `savedValue` again if it fails. `saveValue` sends the change and
 * updates the cache that `savedValue` comes from. Changes with the same `key` are sent in order.
 */
export function useOptimisticToggle(
  key: string,
  savedValue: boolean,
  saveValue: (isOn: boolean) => Promise<void>,
): OptimisticToggle {
  const mutation = useMutation({
    mutationKey: [key],
    scope: { id: key },
    mutationFn: saveValue,
    onError: showErrorBanner,
  });
  const isOn = mutation.isPending ? mutation.variables : savedValue;
  return {
    isOn,
    toggleValue() {
      playHaptic('selection');
      mutation.mutate(!isOn);
    },
  };
}
