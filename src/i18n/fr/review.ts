import type { review as englishMessages } from '../en/review';

export const review: typeof englishMessages = {
  title: 'Révision',
  facets: { name: 'Nom', theme: 'Thème', both: 'Nom et thème' },
  dueCount_one: '{{count}} carte à réviser',
  dueCount_other: '{{count}} cartes à réviser',
  nextReview_one: 'Prochaine révision demain.',
  nextReview_other: 'Prochaine révision dans {{count}} jours.',
  banner: { subtitle: 'Dans votre liste de révision', action: 'Réviser' },
  empty: {
    title: 'Votre liste de révision est vide',
    message:
      'Ouvrez une rune dans la bibliothèque et choisissez « Ajouter aux révisions », ou commencez par un aett entier de huit runes.',
    openLibrary: 'Ouvrir la bibliothèque',
  },
  list: {
    overline: 'Aujourd’hui',
    instruction: 'Regardez, cherchez, puis vérifiez.',
    nothingDue: 'Vous êtes à jour',
    start: 'Commencer la révision',
    practiseEarly: 'Réviser en avance',
    practiseAll: 'Réviser toute la liste',
    runeCount_one: '{{count}} rune',
    runeCount_other: '{{count}} runes',
    dueToday: 'Aujourd’hui',
    dueIn_one: 'Demain',
    dueIn_other: 'Dans {{count}} jours',
    editHint: 'Modifie ou retire cette rune',
    scheduleNote:
      'Une carte sue gagne un point et revient après 1, 3, 7, 14, puis 30 jours. Une carte oubliée repart de zéro. Réviser en avance ne repousse aucune révision.',
  },
  clear: {
    button: 'Vider la liste',
    title: 'Vider votre liste de révision ?',
    message:
      'Toutes les cartes seront retirées, avec leur progression. Les séances passées restent dans votre historique.',
    confirm: 'Vider',
  },
  rune: {
    add: 'Ajouter aux révisions',
    listed: {
      name: 'Dans vos révisions : nom',
      theme: 'Dans vos révisions : thème',
      both: 'Dans vos révisions : nom et thème',
    },
    sheetTitle: 'Réviser {{name}}',
    question: 'Que souhaitez-vous retrouver en voyant cette pierre ?',
    remove: 'Retirer des révisions',
  },
  aett: {
    add: 'Ajouter un aett',
    facetLabel: 'Ce qu’il faut retrouver',
    facets: { name: 'Noms', theme: 'Thèmes', both: 'Les deux' },
    listed: 'Déjà dans votre liste',
    added: '{{aett}} ajouté à votre liste de révision.',
  },
  session: {
    progress: 'Progression : {{doneCount}} sur {{cardCount}}',
    stoneLabel: 'Rune {{order}} sur 24. Son : {{sound}}',
    questions: {
      name: 'Comment s’appelle cette rune ?',
      theme: 'Quel est le thème de cette rune ?',
    },
    reveal: 'Voir la réponse',
    results: { missed: 'À revoir', knew: 'Je savais' },
  },
  summary: {
    overline: 'Séance terminée',
    score: '{{knownCount}} sur {{totalCount}} du premier coup',
    results: { missed: 'À regarder de plus près', knew: 'Sues d’emblée' },
    facets: { name: 'Nom', theme: 'Thème : {{theme}}' },
  },
};
