import { COLORS_BY_SCHEME } from './colors';

const TEXT_ROLES = ['text', 'textMuted', 'accent', 'error'];
const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceMuted',
  'accentContainer',
  'historicalContainer',
  'errorContainer',
];

const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((textRole) => SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole])),
  ['onPrimary', 'primary'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
  ['heroAccent', 'hero'],
  ['onHistorical', 'historicalContainer'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(COLORS_BY_SCHEME))(
  'gives text a contrast of 4.5 in the %s scheme',
  (_scheme, colors) => {
    const failingPairs = ROLE_PAIRS.filter(
      (roles) => getContrastRatio(roles.map((role) => colors[role])) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
