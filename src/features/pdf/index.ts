export function ShareReadingPdfButton(_props: { readingId: string }): null {
  return null;
}

export function ShareJournalPdfButton(_props: { filter: unknown }): null {
  return null;
}
