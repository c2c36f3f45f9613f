import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useMode } from '@/lib/profile/mode';

/** Leads to the Photos tab, which exists only in runner mode. */
export function FindPhotosButton(): ReactNode {
  if (useMode() !== 'runner') return null;
  return (
    <Button label="Find your race" icon="search" onPress={() => router.dismissTo('/photos')} />
  );
}
