import { focusManager } from '@tanstack/react-query';

/**
 * Passes the events of `subscribe` to `listener` while the app is in the foreground, and calls it
 * once on each return. A recording keeps JavaScript running behind a locked screen for hours, where
 * rendering would only drain the battery.
 */
export function subscribeInForeground(
  subscribe: (listener: () => void) => () => void,
  listener: () => void,
): () => void {
  function notifyListener(): void {
    if (focusManager.isFocused()) listener();
  }

  const unsubscribeEvents = subscribe(notifyListener);
  const unsubscribeFocus = focusManager.subscribe(notifyListener);
  return () => {
    unsubscribeEvents();
    unsubscribeFocus();
  };
}
