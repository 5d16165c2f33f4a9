/** The 24 runes of the Elder Futhark, in row order. */
export const RUNE_IDS = [
  'fehu',
  'uruz',
  'thurisaz',
  'ansuz',
  'raidho',
  'kenaz',
  'gebo',
  'wunjo',
  'hagalaz',
  'nauthiz',
  'isa',
  'jera',
  'eihwaz',
  'perthro',
  'algiz',
  'sowilo',
  'tiwaz',
  'berkano',
  'ehwaz',
  'mannaz',
  'laguz',
  'ingwaz',
  'dagaz',
  'othala',
] as const;

export type RuneId = (typeof RUNE_IDS)[number];

export const AETT_NUMBERS = [1, 2, 3] as const;

export type AettNumber = (typeof AETT_NUMBERS)[number];

export const ORIENTATIONS = ['upright', 'reversed'] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export type OrientedRune = {
  runeId: RuneId;
  reversed: boolean;
};

const NON_REVERSIBLE_RUNE_IDS: readonly RuneId[] = [
  'gebo',
  'hagalaz',
  'nauthiz',
  'isa',
  'jera',
  'eihwaz',
  'sowilo',
  'ingwaz',
  'dagaz',
];

export function isRuneId(value: unknown): value is RuneId {
  return RUNE_IDS.some((runeId) => runeId === value);
}

export function isReversible(runeId: RuneId): boolean {
  return !NON_REVERSIBLE_RUNE_IDS.includes(runeId);
}

export function getOrientation({ reversed }: { reversed: boolean }): Orientation {
  return reversed ? 'reversed' : 'upright';
}
