import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

const EVENT_LINK_PATTERN = /\/events\/([0-9a-f-]{36})/i;

const pendingLinkStore = createStore<{ eventId: string | null }>(() => ({ eventId: null }));

/** Remembers an event link that opens the app before the user has signed in. */
export function usePendingLinkCapture(isSignedIn: boolean): void {
  const eventId = useLinkingURL()?.match(EVENT_LINK_PATTERN)?.[1];
  const captureLink = useEffectEvent((linkedEventId: string) => {
    if (!isSignedIn) pendingLinkStore.setState({ eventId: linkedEventId });
  });

  useEffect(() => {
    if (eventId) captureLink(eventId);
  }, [eventId]);
}

/** Opens the remembered event once, after sign-in. */
export function usePendingLinkNavigation(): void {
  useEffect(() => {
    const { eventId } = pendingLinkStore.getState();
    pendingLinkStore.setState({ eventId: null });
    if (eventId) router.navigate(`/events/${eventId}`);
  }, []);
}
