export const pdf = {
  shareReading: 'Share this reading as a PDF',
  shareJournal: 'Share these readings as a PDF',
  preparing: 'Preparing the PDF',
  failed: 'The PDF could not be made.',
  noReadings: 'There are no readings to share.',
  tooManyReadings: {
    title: 'Too many readings for one PDF',
    message:
      'A PDF holds up to {{maxReadingCount}} readings. Choose a shorter period under Dates, and share your journal in several volumes.',
  },
  fileNames: {
    reading: 'kylver-reading-{{date}}.pdf',
    journal: 'kylver-journal-{{startDate}}_{{endDate}}.pdf',
  },
  journalTitle: { start: 'Rune', emphasis: 'journal' },
  disclaimer: 'Texts from Kylver. They predict nothing.',
  search: 'Search',
  reflection: 'My reflection',
  stoneNote: 'My note',
  tags: 'My tags',
  followUps: 'My follow-ups',
};
