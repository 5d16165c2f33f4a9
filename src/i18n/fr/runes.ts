import type { runes as englishMessages } from '../en/runes';

export const runes: typeof englishMessages = {
  aetts: { aett1: 'Premier aett', aett2: 'Deuxième aett', aett3: 'Troisième aett' },
  orientations: { upright: 'À l’endroit', reversed: 'Renversée' },
  disclaimer:
    'Ces textes sont une aide moderne à la réflexion. Ils ignorent votre question et ne prédisent rien.',
  emptyPosition: 'pas encore de pierre',
  notReversible: 'Par convention, {{name}} ne se lit pas renversée.',
  openHint: 'Ouvre la fiche de cette rune',
  pickerLabel: 'Runes',
  positionNumber: 'Position {{number}}',
  reversed: 'renversée',
  reversedName: '{{name}} renversée',
  stones_one: 'La pierre',
  stones_other: 'Les pierres',
  tapToTurn: 'À retourner',
  usedName: '{{name}}, déjà dans ce tirage',
};
