import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';

import { FONT_FAMILIES } from './metrics';

/** Font assets by family name. Import by subpath: a package root bundles every weight. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: Lora_400Regular,
  [FONT_FAMILIES.serifItalic]: Lora_400Regular_Italic,
  [FONT_FAMILIES.sans]: Inter_400Regular,
  [FONT_FAMILIES.sansSemiBold]: Inter_600SemiBold,
};
