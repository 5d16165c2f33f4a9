import { router } from 'expo-router';

import type { RuneId } from '@/domain/rune';

/** Goes to the previous screen, or to Today when a link opened the current one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and selects the tab at `path`. */
export function goToTab(path: '/' | '/library' | '/cast' | '/journal' | '/more'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function getReadingPath(readingId: string): string {
  return `/readings/${readingId}`;
}

export function openReading(readingId: string): void {
  router.navigate(getReadingPath(readingId));
}

export function openRune(runeId: RuneId): void {
  router.navigate(`/runes/${runeId}`);
}

export function getComparisonPath(comparisonId: string): string {
  return `/comparisons/${encodeURIComponent(comparisonId)}`;
}
