import type { pdf as englishMessages } from '../en/pdf';

export const pdf: typeof englishMessages = {
  shareReading: 'Partager ce tirage en PDF',
  shareJournal: 'Partager ces tirages en PDF',
  preparing: 'Préparation du PDF',
  failed: 'Le PDF n’a pas pu être créé.',
  noReadings: 'Il n’y a aucun tirage à partager.',
  tooManyReadings: {
    title: 'Trop de tirages pour un PDF',
    message:
      'Un PDF contient jusqu’à {{maxReadingCount}} tirages. Choisissez une période plus courte avec le filtre Dates, et partagez votre journal en plusieurs volumes.',
  },
  fileNames: {
    reading: 'kylver-tirage-{{date}}.pdf',
    journal: 'kylver-journal-{{startDate}}_{{endDate}}.pdf',
  },
  journalTitle: { start: 'Journal de', emphasis: 'runes' },
  disclaimer: 'Textes de Kylver. Ils ne prédisent rien.',
  search: 'Recherche',
  reflection: 'Ma réflexion',
  stoneNote: 'Ma note',
  tags: 'Mes étiquettes',
  followUps: 'Mes observations',
};
