import { router } from 'expo-router';
import type { DraftAdditions } from './drafts';

/** Returns to the composer if it opened the current screen, and otherwise replaces that screen. */
export function continueInComposer(additions: DraftAdditions): void {
  router.dismissTo({ pathname: '/posts/new', params: additions });
}
