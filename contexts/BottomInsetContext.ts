import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Overrides the safe area's bottom inset: larger under the tab bar, zero above a footer. */
export const BottomInsetContext = createContext<number | null>(null);

/** Returns the height at the bottom of the screen that content must stay clear of. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomInsetContext) ?? bottom;
}
