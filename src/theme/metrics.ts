/** One family name per face: with `fontWeight` or `fontStyle`, Android falls back to its own font. */
export const FONT_FAMILIES = {
  serif: 'Lora_400Regular',
  serifItalic: 'Lora_400Regular_Italic',
  sans: 'Inter_400Regular',
  sansSemiBold: 'Inter_600SemiBold',
} as const;

export const MIN_TARGET_SIZE = 44;
export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 680;

export const ENTER_DURATION_MS = 300;
export const STONE_REVEAL_DURATION_MS = 560;
export const PRESSED_SCALE = 0.97;
