import type { Href } from 'expo-router';

export function getComparisonHref(comparisonId: string): Href {
  return { pathname: '/comparisons/[comparisonId]', params: { comparisonId } };
}
