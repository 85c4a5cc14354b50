import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { useFonts } from 'expo-font';

import { FONTS } from '../contexts/theme';

/** Returns true once loading has ended. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.semiBold]: Figtree_600SemiBold,
    [FONTS.extraBold]: Figtree_800ExtraBold,
    [FONTS.mono]: JetBrainsMono_600SemiBold,
    [FONTS.icon]: require('../assets/icons/Lucide.ttf'),
  });
  return isLoaded || error !== null;
}
