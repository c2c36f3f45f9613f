import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `refreshData` when the user comes back to a screen that stayed mounted, such as a tab. */
export function useRefreshOnReturn(refreshData: () => unknown): void {
  const isFocused = useIsFocused();
  const hasLeft = useRef(false);
  const handleReturn = useEffectEvent(refreshData);

  useEffect(() => {
    if (!isFocused) hasLeft.current = true;
    else if (hasLeft.current) handleReturn();
  }, [isFocused]);
}
