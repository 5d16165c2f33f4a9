import { useFontRelativeWidth } from '@/components/useContentWidth';

/** The content width that fits the longest title word beside a stone, at a font scale of 1. */
const MIN_WIDTH_FOR_ROW = 288;

/** Returns false when large text needs a title to go below its stone instead of beside it. */
export function useIsRowLayout(): boolean {
  return useFontRelativeWidth() >= MIN_WIDTH_FOR_ROW;
}
