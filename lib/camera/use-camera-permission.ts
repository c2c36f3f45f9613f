import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/RuntimeContext';

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [camera]);

  if (isGranted === null) return 'pending';
  return isGranted ? 'granted' : 'denied';
}
