import { router } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '@/contexts/AccountContext';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useMode, usePhotographerMode } from '@/lib/profile/mode';

/** The live progress display links here, since the Tether tab does not exist in runner mode. */
export default function ProgressLink(): null {
  const isPhotographer = useUser().roles.includes('photographer');
  const mode = useMode();
  usePhotographerMode();

  useEffect(() => {
    if (mode === 'photographer') router.dismissTo('/tether');
    else if (!isPhotographer) navigateBack();
  }, [mode, isPhotographer]);

  return null;
}
