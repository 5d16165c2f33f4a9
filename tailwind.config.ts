import type { Config } from 'tailwindcss';

import { COLORS_BY_SCHEME } from './src/theme/colors';
import { FONT_FAMILIES, MAX_CONTENT_WIDTH } from './src/theme/metrics';

const colorRoles = Object.keys(COLORS_BY_SCHEME.light);

const config: Config = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  // NativeWind's `colorScheme.set` requires the class strategy.
  darkMode: 'class',
  corePlugins: { preflight: false },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorRoles.map((role) => [role, `var(--${role})`])),
    },
    extend: {
      fontFamily: {
        serif: FONT_FAMILIES.serif,
        'serif-italic': FONT_FAMILIES.serifItalic,
        sans: FONT_FAMILIES.sans,
        'sans-semibold': FONT_FAMILIES.sansSemiBold,
      },
      borderRadius: { card: '16px', hero: '24px', modal: '28px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};

export default config;
