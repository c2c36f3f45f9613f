import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Settings } from './settings-store';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRuntime();
  const value = useStore(settings, (state) => state[name]);
  return [value, (nextValue) => void settings.setState({ [name]: nextValue })];
}
