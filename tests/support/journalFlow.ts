import { advanceTime, enterText, pressButton } from './testApp';

/** Exceeds `SEARCH_DEBOUNCE_MS` of `useJournalPages`. */
const SEARCH_DELAY_MS = 200;

export async function searchJournal(query: string) {
  await enterText('Search your journal', query);
  await advanceTime(SEARCH_DELAY_MS);
}

export async function deleteOpenReading() {
  await pressButton('Delete this reading');
  await pressButton('Delete');
}

export async function deleteOpenComparison() {
  await pressButton('Delete this comparison');
  await pressButton('Delete');
}
