import { BarlowCondensed_800ExtraBold } from '@expo-google-fonts/barlow-condensed/800ExtraBold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { deleteLeftoverSelfies } from '@/lib/photos/selfie';

const FONT_SOURCES = {
  BarlowCondensed_800ExtraBold,
  BarlowCondensed_800ExtraBold_Italic,
  DMSerifDisplay_400Regular,
  Outfit_400Regular,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ...Ionicons.font,
};

/** Loads fonts, the session and settings behind the splash screen, and returns true when done. */
export function useAppStartup(): boolean {
  const runtime = useRuntime();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The app also opens after a failure here: in the system font, or signed out.
    void Promise.allSettled([
      loadFonts(FONT_SOURCES),
      runtime.restoreState(),
      deleteLeftoverSelfies(runtime.services),
    ]).then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, [runtime]);

  return isReady;
}
