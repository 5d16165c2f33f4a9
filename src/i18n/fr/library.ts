import type { library as englishMessages } from '../en/library';

export const library: typeof englishMessages = {
  overline: 'Le vieux futhark',
  title: 'Bibliothèque',
  search: 'Chercher un nom ou un thème',
  aettRanges: { aett1: 'Runes 1 à 8', aett2: 'Runes 9 à 16', aett3: 'Runes 17 à 24' },
  noMatch: {
    title: 'Aucune rune ne correspond',
    message: 'Essayez une autre orthographe, ou un thème comme « voyage ».',
    action: 'Voir toutes les runes',
  },
  about: {
    title: 'À propos des runes',
    summary: 'Ce qui relève de l’histoire, ce qui est moderne',
    sources: 'Sources',
  },
  rune: {
    order: '{{order}} sur 24',
    sound: 'Son : {{sound}}',
    previous: 'Rune précédente : {{name}}',
    next: 'Rune suivante : {{name}}',
    nameMeaning: '{{name}} : {{meaning}}',
    certainties: {
      secure: 'Nom reconstruit. Son sens est bien établi.',
      probable: 'Nom reconstruit. Son sens est probable.',
      disputed: 'Nom reconstruit. Son sens est débattu.',
      unknown: 'Nom conventionnel. Le sens d’origine est inconnu.',
    },
    sources: 'Noms attestés et poèmes runiques',
    nameSources: { oldEnglish: 'Vieil anglais', oldNorse: 'Vieux norrois', gothic: 'Gotique' },
    transliteration: 'Translittération',
    poems: {
      oldEnglish: 'Poème vieil-anglais',
      norwegian: 'Poème norvégien',
      icelandic: 'Poème islandais',
    },
    misuse: 'Un symbole détourné',
    exercises: 'Exercices',
    exercisesDetail: 'Pratique moderne · 10 minutes',
    notePlaceholder:
      'Que signifie {{name}} pour vous ? Vos mots l’accompagneront dans chaque tirage.',
  },
};
