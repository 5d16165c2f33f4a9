import type { journal as englishMessages } from '../en/journal';

export const journal: typeof englishMessages = {
  title: 'Journal',
  overline: 'Sur ce téléphone uniquement',
  search: 'Chercher dans le journal',
  physicalMode: 'Vos pierres',
  dueRevisits: 'À relire',
  anniversary: 'Ce jour-là',
  readingCount_one: '{{count, number}} tirage',
  readingCount_other: '{{count, number}} tirages',
  followUpCount_one: '{{count}} observation',
  followUpCount_other: '{{count}} observations',
  age: {
    today: 'Tiré aujourd’hui',
    days_one: 'Tiré hier',
    days_other: 'Tiré il y a {{count}} jours',
    weeks_one: 'Tiré il y a une semaine',
    weeks_other: 'Tiré il y a {{count}} semaines',
    months: 'Tiré il y a {{count}} mois',
    years_one: 'Tiré il y a un an',
    years_other: 'Tiré il y a {{count}} ans',
  },
  empty: {
    title: 'Votre journal attend son premier tirage',
    message: 'Chaque tirage enregistré se retrouve ici, avec votre question et vos réflexions.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message: 'Essayez avec moins de mots, ou retirez un filtre.',
    action: 'Voir tous les tirages',
  },
  filters: {
    tag: { name: 'Étiquette', title: 'Filtrer par étiquette' },
    spreadId: { name: 'Méthode', title: 'Filtrer par méthode' },
    dateRange: { name: 'Dates', title: 'Filtrer par date' },
    runeId: { name: 'Rune', title: 'Filtrer par rune' },
    clear: 'Retirer ce filtre',
    noTags:
      'Vous n’avez pas encore d’étiquette. Ouvrez un tirage pour en ajouter une sous votre réflexion.',
    recentDays: '{{dayCount}} jours',
    startDate: 'Du',
    endDate: 'Au',
    reversedRange: 'La date de fin précède la date de début.',
    applyRange: 'Afficher cette période',
  },
  rune: {
    open: 'Mes tirages avec cette rune',
    title: 'Journal de la rune',
    lists: { readings: 'Tirages', dailyNotes: 'Notes du jour' },
    noReadings: {
      title: '{{name}} n’est pas encore sortie',
      message: 'Vos tirages contenant cette rune se retrouveront ici.',
    },
    noDailyNotes: {
      title: 'Pas encore de note du jour',
      message:
        'Quand elle sera votre rune du jour, le mot que vous écrirez dessous apparaîtra ici.',
    },
  },
};
