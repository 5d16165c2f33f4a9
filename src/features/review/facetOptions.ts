import { REVIEW_FACETS, type ReviewFacet, type ReviewItem } from '@/domain/review';
import type { RuneId } from '@/domain/rune';

export const FACET_OPTIONS = [...REVIEW_FACETS, 'both'] as const;

export type FacetOption = (typeof FACET_OPTIONS)[number];

export function getOptionFacets(option: FacetOption): readonly ReviewFacet[] {
  return option === 'both' ? REVIEW_FACETS : [option];
}

/** Returns the items of `runeId`, in the order of `REVIEW_FACETS`. */
export function getRuneItems(items: readonly ReviewItem[], runeId: RuneId): ReviewItem[] {
  return REVIEW_FACETS.flatMap((facet) =>
    items.filter((item) => item.runeId === runeId && item.facet === facet),
  );
}

/** Returns the option that matches the items of `runeId`, or null when it has none. */
export function findListedOption(items: readonly ReviewItem[], runeId: RuneId): FacetOption | null {
  const runeItems = getRuneItems(items, runeId);
  if (runeItems.length === REVIEW_FACETS.length) return 'both';
  return runeItems[0]?.facet ?? null;
}
