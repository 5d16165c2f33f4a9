import type { history as englishMessages } from '../en/history';

export const history: typeof englishMessages = {
  title: 'Historique',
  today: 'Aujourd’hui',
  showToday: 'Revenir à aujourd’hui',
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  dailyRune: 'Rune du jour',
  eventCount_one: '{{count, number}} activité',
  eventCount_other: '{{count, number}} activités',
  monthPicker: {
    title: 'Choisir un mois',
    year: 'Année',
    month: 'Mois',
    earlierYears: 'Années précédentes',
    laterYears: 'Années suivantes',
  },
  noEvents: {
    past: {
      title: 'Une journée calme',
      message: 'Ni tirage, ni révision, ni pratique ce jour-là.',
    },
    today: {
      title: 'Rien pour l’instant',
      message: 'Vos activités du jour se retrouveront ici.',
    },
    future: { title: 'À venir', message: 'Cette journée n’a pas encore commencé.' },
  },
  events: {
    cast: 'Tirage · {{spreadName}}',
    journalEdit: 'Tirage mis à jour',
    review: 'Séance de révision',
    reviewResult: 'Bonnes réponses : {{knownCount}} sur {{totalCount}}',
    practice: 'Pratique guidée',
    practiceStep: 'Pratique guidée · Étape {{stepNumber}}',
    compare: 'Deux tirages comparés',
  },
};
